import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useQuery } from '../../hooks/useQuery';
import { pinsQuery } from '../../stores/chat/queries';
import { IconButton } from '../ui/IconButton';
import { Loaded } from '../ui/Loaded';
import { Sheet } from '../ui/Sheet';
import { FoundRow } from './FoundRow';
import { useOpenConversation } from './viewState';

export function PinsSheet({ conversationId, actions }) {
  const { t } = useTranslation();
  const { timeline } = useOpenConversation();
  const pins = useQuery(pinsQuery, { id: conversationId });

  function open({ seq }) {
    actions.dismiss();
    timeline.jumpTo(seq);
  }

  return (
    <Sheet flush title={t('conversation.pins.all')} onClose={actions.dismiss}>
      <Loaded query={pins} hint={{ message: t('conversation.pins.none') }}>
        {({ items }) =>
          items.map((message) => (
            <View key={message.id} style={styles.pin}>
              <FoundRow message={message} onPress={() => open(message)} style={styles.row} />
              <IconButton
                icon="pin-off-outline"
                tone="quiet"
                label={t('conversation.menu.unpin')}
                onPress={() => actions.togglePinned(message)}
              />
            </View>
          ))
        }
      </Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pin: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  row: { flex: 1, paddingRight: 4 },
});
