import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Composer } from '../../components/conversation/Composer';
import { MessageList } from '../../components/conversation/MessageList';
import { MessageOverlays } from '../../components/conversation/MessageOverlays';
import { PagingEdge } from '../../components/conversation/PagingEdge';
import { SearchHits, SearchStepper } from '../../components/conversation/SearchParts';
import { canWriteIn } from '../../components/conversation/describe';
import { useHeader } from '../../components/conversation/useHeader';
import { useMessageSearch } from '../../components/conversation/useMessageSearch';
import { OpenConversation } from '../../components/conversation/viewState';
import { Screen } from '../../components/layout/Screen';
import { Hint } from '../../components/ui/Hint';
import { useBackKey } from '../../device/useBackKey';
import { OnScreenContext } from '../../hooks/useQuery';
import { useColors } from '../../theme/useColors';
import { useOpening } from './useOpening';

/** Back ends a selection or a search before it leaves the conversation. */
function useWayOut({ view, actions }, search) {
  const isOnScreen = useContext(OnScreenContext);
  const isSelecting = useStore(view, ({ selected }) => selected.length > 0);
  const isCovered = useStore(view, ({ overlay }) => Boolean(overlay));
  const end = isSelecting ? actions.endSelection : search.isOpen && search.close;
  useBackKey((isOnScreen && !isCovered && end) || undefined);
}

export function Conversation({ conversation, seq }) {
  const { t } = useTranslation();
  const backgroundColor = useColors().wallpaper;
  const { parts, thread, placement } = useOpening(conversation, seq);
  const search = useMessageSearch(conversation.id, parts);
  const header = useHeader(conversation, parts, search);
  const canWrite = canWriteIn(conversation);
  useWayOut(parts, search);

  return (
    <OpenConversation value={parts}>
      <Screen fullWidth tone="chatBar" background="chatBar" {...header}>
        <View style={[styles.wall, { backgroundColor }]}>
          <View aria-hidden={search.isListing} style={styles.wall}>
            {placement ? (
              <MessageList conversation={conversation} thread={thread} placement={placement} />
            ) : (
              <PagingEdge />
            )}
          </View>
          {search.isListing ? <SearchHits search={search} /> : null}
        </View>
        {search.isOpen && !search.isListing ? <SearchStepper search={search} /> : null}
        <View style={search.isOpen && styles.hidden}>
          {canWrite ? (
            <Composer conversationId={conversation.id} isGroup={conversation.type === 'group'} />
          ) : (
            <Hint message={t('conversation.composer.peerLeft', { name: conversation.title })} />
          )}
        </View>
      </Screen>
      <MessageOverlays canWrite={canWrite} />
    </OpenConversation>
  );
}

const styles = StyleSheet.create({
  wall: { flex: 1, justifyContent: 'center' },
  hidden: { display: 'none' },
});
