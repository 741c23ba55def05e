import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useQuery } from '../../hooks/useQuery';
import { pinsQuery } from '../../stores/chat/queries';
import { useColors } from '../../theme/useColors';
import { IconButton } from '../ui/IconButton';
import { Tap } from '../ui/Tap';
import { Excerpt } from './Excerpt';
import { useOpenConversation } from './viewState';

/** Shows one pin. A tap goes to it and brings up the next. */
export const PinnedBar = memo(function PinnedBar({ conversationId }) {
  const { t } = useTranslation();
  const { timeline, actions } = useOpenConversation();
  const borderColor = useColors().border;
  const pins = useQuery(pinsQuery, { id: conversationId }).data?.items ?? [];
  const [nextId, setNextId] = useState(null);
  const count = pins.length;
  if (count === 0) return null;

  const index = Math.max(
    0,
    pins.findIndex(({ id }) => id === nextId),
  );

  function visit() {
    timeline.jumpTo(pins[index].seq);
    setNextId(pins[index + 1]?.id);
  }

  return (
    <View style={[styles.bar, { borderColor }]}>
      <Tap onPress={visit} style={styles.pin}>
        <Excerpt
          title={t(`conversation.pins.${count > 1 ? 'ofMany' : 'one'}`, {
            number: index + 1,
            count,
          })}
          message={pins[index]}
        />
      </Tap>
      <IconButton
        icon="pin-outline"
        tone="quiet"
        label={t('conversation.pins.all')}
        onPress={() => actions.show('pins', { conversationId })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: 4, borderTopWidth: 1 },
  pin: { flex: 1, paddingLeft: 14, paddingVertical: 4 },
});
