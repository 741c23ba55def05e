import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { setPreferences } from '../../stores/chat/conversationActions';
import { markRead } from '../../stores/chat/reading';
import { isUnread } from '../../stores/chat/summary';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { PreferenceRows } from './PreferenceRows';

export function ConversationMenu({ conversation, onClose }) {
  const { t } = useTranslation();
  const { id, type, title, lastSeq } = conversation;
  const markUnread = useAction(() => setPreferences(id, { markedUnread: true }));
  const closingAfter = (action) => () => {
    action();
    onClose();
  };

  return (
    <Sheet flush title={title} onClose={onClose}>
      {isUnread(conversation) ? (
        <Row
          icon="check-all"
          title={t('chat.actions.markRead')}
          onPress={closingAfter(() => markRead(id, lastSeq))}
        />
      ) : (
        <Row
          icon="message-badge-outline"
          title={t('chat.actions.markUnread')}
          onPress={closingAfter(markUnread.run)}
        />
      )}
      <PreferenceRows conversation={conversation} onDone={onClose} />
      <Row
        icon="information-outline"
        title={t(`chat.info.${type}`)}
        onPress={closingAfter(() => router.push(`/chats/${id}/info`))}
      />
    </Sheet>
  );
}
