import { Text as NativeText, StyleSheet } from 'react-native';
import { darkColors, lightColors } from '../../theme/colors';
import { FAMILIES, TYPE } from '../../theme/type';
import { useColors } from '../../theme/useColors';

/** `variant` is a key of TYPE, `tone` a key of the colours, and `weight` a key of FAMILIES. */
export function Text({ variant = 'body', tone = 'text', weight, center, style, ...props }) {
  const tones = useColors() === darkColors ? darkTones : lightTones;
  const look = [TYPE[variant], tones[tone], weights[weight], center && styles.center, style];
  return <NativeText {...props} style={look} />;
}

// Made once, because a browser compiles a registered style once and an inline one at every render.
function stylesOf(property, values) {
  const named = Object.entries(values).filter(([, value]) => typeof value === 'string');
  return StyleSheet.create(
    Object.fromEntries(named.map(([key, value]) => [key, { [property]: value }])),
  );
}

const lightTones = stylesOf('color', lightColors);
const darkTones = stylesOf('color', darkColors);
const weights = stylesOf('fontFamily', FAMILIES);
const styles = StyleSheet.create({ center: { textAlign: 'center' } });
