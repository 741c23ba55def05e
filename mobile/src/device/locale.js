import { getLocales } from 'expo-localization';

/** How this phone writes numbers, as a tag such as `de-CH`. */
export const [{ languageTag: locale }] = getLocales();
