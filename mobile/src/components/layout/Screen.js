import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isTopLevel } from '../../navigation/destinations';
import { useColors } from '../../theme/useColors';
import { FieldScrollView } from '../ui/FieldScrollView';
import { Header } from './Header';
import { PageContext } from './PageContext';

/**
 * Every page: a Header (which takes the remaining props), the content and a `footer` that stays
 * above the keyboard. `scroll` pads and scrolls the content; without it, a list fills the page.
 * `background` is a colour key; `fullWidth` lifts the limit that keeps lines readable.
 */
export function Screen({ scroll, footer, background = 'page', fullWidth, children, ...header }) {
  const colors = useColors();
  const { bottom, left, right } = useSafeAreaInsets();
  // Under a top-level page, the bar keeps clear of the home indicator.
  const paddingBottom = isTopLevel(useContext(PageContext)) ? 0 : bottom;
  const column = !fullWidth && styles.column;

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors[background],
          paddingBottom,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      <Header {...header} />
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        {scroll ? (
          <FieldScrollView contentContainerStyle={[styles.padded, column]}>
            {children}
          </FieldScrollView>
        ) : (
          <View style={[styles.fill, column]}>{children}</View>
        )}
        {footer ? (
          <View
            style={[styles.footerBar, { backgroundColor: colors.bar, borderColor: colors.border }]}
          >
            <View style={[styles.footer, column]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: 760, alignSelf: 'center' },
  padded: { padding: 16, gap: 16 },
  footerBar: { borderTopWidth: 1 },
  footer: { paddingHorizontal: 16, paddingVertical: 12, gap: 8 },
});
