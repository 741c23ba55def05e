import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { previewOf } from '../../utils/messageText';
import { Icon } from '../ui/Icon';
import { useOpenConversation, useView } from './viewState';

/** Lies over a row while messages are being selected, so that any tap on it ticks it. */
export function SelectionCover({ message }) {
  const { t } = useTranslation();
  const { actions } = useOpenConversation();
  const colors = useColors();
  const isSelected = useView(({ selected }) => selected.some(({ id }) => id === message.id));
  const label = t('conversation.selection.message', {
    name: message.sender.name,
    text: previewOf(message),
  });
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => actions.toggleSelected(message)}
      style={[
        StyleSheet.absoluteFill,
        styles.cover,
        isSelected && { backgroundColor: colors.selected },
      ]}
    >
      <View style={[styles.disc, { backgroundColor: colors.otherBubble }]}>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={24}
          tone={isSelected ? 'link' : 'outline'}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'center', alignItems: 'flex-start', paddingLeft: 12 },
  disc: { borderRadius: 12 },
});
