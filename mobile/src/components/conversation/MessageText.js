import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { linkProps } from '../../device/desktop';
import { t } from '../../i18n/translate';
import { showToast } from '../../stores/overlays';
import { Text } from '../ui/Text';
import { isFewEmoji, textParts } from './textParts';

function Target({ text, href, personId }) {
  const props = href
    ? { ...linkProps(href, () => showToast(t('conversation.bubble.noApp'))), style: styles.link }
    : { role: 'link', weight: 'medium', onPress: () => router.push(`/directory/${personId}`) };
  return (
    <Text tone="bubbleLink" {...props}>
      {text}
    </Text>
  );
}

/** People's words, never read as markup. `endRoom` is kept free after the last of them. */
export function MessageText({ message: { text, mentions }, endRoom }) {
  const parts = useMemo(() => textParts(text, mentions), [text, mentions]);
  return (
    <Text style={isFewEmoji(text) && styles.large}>
      {parts.map((part, index) =>
        part.href || part.personId ? <Target key={index} {...part} /> : part.text,
      )}
      {endRoom ? <View style={{ width: endRoom, height: 1 }} /> : null}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  large: { fontSize: 40, lineHeight: 50 },
});
