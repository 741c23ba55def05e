import { hasContent } from '@companion/rules/chat/messages';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../stores/account';
import { useDrafts } from '../../stores/chat/drafts';
import { useQueued } from '../../stores/chat/outbox';
import { useTypists } from '../../stores/chat/typing';
import { firstNameOf, previewOf, typingLineOf } from '../../utils/messageText';

/**
 * The second line of a chat's row, as `{ lead?, leadTone?, text, tone?, delivery? }`: whichever is
 * most current of typing, a draft, an unsent message and the last message.
 */
export function useRowLine(conversation, { showsDraft }) {
  const { t } = useTranslation();
  const me = useMe();
  const { id, type, lastMessage, othersReadSeq, unreadCount } = conversation;
  const typists = useTypists(id);
  const draft = useDrafts((drafts) => (showsDraft ? drafts[id]?.text?.trim() : undefined));
  const queued = useQueued(id);

  if (typists.length > 0) return { text: typingLineOf(typists, conversation), tone: 'link' };
  if (draft && unreadCount === 0) {
    return { lead: t('chat.row.draft'), leadTone: 'error', text: previewOf({ text: draft }) };
  }
  if (queued.length > 0) {
    const refused = queued.find(({ status }) => status === 'refused');
    return { text: previewOf(refused ?? queued.at(-1)), delivery: refused ? 'refused' : 'waiting' };
  }
  if (!lastMessage) return { text: t('chat.row.noMessages') };

  const text = previewOf(lastMessage, me.id);
  if (!hasContent(lastMessage)) return { text };
  const isOwn = lastMessage.senderId === me.id;
  const name = isOwn ? t('chat.you') : firstNameOf(lastMessage.sender.name);
  return {
    text,
    lead: type === 'group' ? t('chat.row.speaker', { name }) : undefined,
    delivery: isOwn ? (lastMessage.seq <= othersReadSeq ? 'read' : 'sent') : undefined,
  };
}
