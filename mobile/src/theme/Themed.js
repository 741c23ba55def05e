import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { MD3DarkTheme, MD3LightTheme, PaperProvider, configureFonts } from 'react-native-paper';
import { darkColors, lightColors } from './colors';
import { FAMILIES } from './type';
import { useColors } from './useColors';

// Paper's own icon is an image with no name, which screen readers stop at.
const PAPER_SETTINGS = {
  icon: ({ name, size, color }) => (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />
  ),
};

const baseFonts = configureFonts({
  config: { fontFamily: FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
});
const fonts = {
  ...baseFonts,
  labelLarge: { ...baseFonts.labelLarge, fontFamily: FAMILIES.medium, fontSize: 15 },
};

function libraryThemes(paper, navigation, colors) {
  const raised = Object.fromEntries([1, 2, 3, 4, 5].map((level) => [`level${level}`, colors.card]));
  return {
    navigation: {
      ...navigation,
      colors: { ...navigation.colors, background: colors.page, border: colors.border },
    },
    paper: {
      ...paper,
      fonts,
      colors: {
        ...paper.colors,
        primary: colors.link,
        onPrimary: colors.onPrimary,
        secondary: colors.secondary,
        secondaryContainer: colors.selected,
        onSecondaryContainer: colors.onSelected,
        background: colors.card,
        surface: colors.card,
        surfaceVariant: colors.field,
        onSurface: colors.text,
        onSurfaceVariant: colors.quiet,
        outline: colors.outline,
        outlineVariant: colors.border,
        error: colors.error,
        backdrop: colors.scrim,
        inverseSurface: colors.inverse,
        inverseOnSurface: colors.onInverse,
        inversePrimary: colors.inverseLink,
        elevation: { ...paper.colors.elevation, ...raised },
      },
    },
  };
}

const light = libraryThemes(MD3LightTheme, DefaultTheme, lightColors);
const dark = libraryThemes(MD3DarkTheme, DarkTheme, darkColors);

/** Gives Paper and the router our colours. */
export function Themed({ children }) {
  const { paper, navigation } = useColors() === darkColors ? dark : light;
  return (
    <PaperProvider theme={paper} settings={PAPER_SETTINGS}>
      <ThemeProvider value={navigation}>{children}</ThemeProvider>
      <StatusBar style="auto" />
    </PaperProvider>
  );
}
