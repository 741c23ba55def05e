import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet } from 'react-native';

/** Each weight is its own family, because Android cannot pick a weight from a loaded font. */
export const FAMILIES = {
  regular: 'Roboto',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
  heavy: 'Roboto-ExtraBold',
};

export const FONT_FILES = {
  ...MaterialCommunityIcons.font,
  [FAMILIES.regular]: require('@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf'),
  [FAMILIES.medium]: require('@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf'),
  [FAMILIES.bold]: require('@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf'),
  [FAMILIES.heavy]: require('@expo-google-fonts/roboto/800ExtraBold/Roboto_800ExtraBold.ttf'),
};

function style(fontSize, lineHeight, weight = 'regular') {
  return { fontSize, lineHeight, fontFamily: FAMILIES[weight] };
}

export const TYPE = StyleSheet.create({
  display: style(30, 36, 'heavy'),
  headline: style(24, 30, 'heavy'),
  figure: style(22, 28, 'bold'),
  header: style(20, 26, 'bold'),
  title: style(16, 22, 'bold'),
  body: style(16, 22),
  detail: style(14, 20),
  caption: style(13, 18),
  small: style(12, 16),
  tiny: style(11, 14),
});
