import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ConversationsPane } from '../../components/chat/ConversationsPane';
import { SplitView } from '../../components/conversation/SplitView';
import { Screen } from '../../components/layout/Screen';
import { Hint } from '../../components/ui/Hint';
import { Loaded } from '../../components/ui/Loaded';
import { switchTo } from '../../navigation/moves';
import { refreshConversations, useConversation } from '../../stores/chat/conversations';
import { useIsWide } from '../../theme/useIsWide';
import { Conversation } from './Conversation';

function Unavailable({ id, error }) {
  const { t } = useTranslation();
  const action = { label: t('conversation.toChats'), onPress: () => switchTo('/chats') };
  return (
    <Screen title={t('conversation.title')} tone="chatBar" background="chatBar">
      {error?.isRefusal ? (
        <Hint icon="forum-remove-outline" message={t('conversation.gone')} action={action} />
      ) : (
        <Loaded query={{ error, refetch: () => refreshConversations(id) }} />
      )}
    </Screen>
  );
}

function OpenedById({ id, seq }) {
  const { conversation, error } = useConversation(id);
  if (!conversation) return <Unavailable id={id} error={error} />;
  const isWithin = Number.isInteger(seq) && seq >= conversation.firstSeq;
  return <Conversation conversation={conversation} seq={isWithin ? seq : undefined} />;
}

export function ConversationScreen() {
  const { id, seq } = useLocalSearchParams();
  const list = useIsWide() && <ConversationsPane selectedId={id} />;
  return (
    <SplitView list={list}>
      <OpenedById key={`${id}/${seq}`} id={id} seq={Number(seq) || undefined} />
    </SplitView>
  );
}
