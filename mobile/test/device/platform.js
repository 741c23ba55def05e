import { phone } from './current';

export const platformName = 'android';
export const { serverUrl } = phone;
