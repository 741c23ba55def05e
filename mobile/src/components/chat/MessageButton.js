import { MAX_GROUP_NAME_LENGTH } from '@companion/rules/chat/limits';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { findGroup } from '../../stores/chat/conversationActions';
import { Button } from '../ui/Button';
import { useStartConversation } from './useStartConversation';

/** Opens the direct chat with `personId`, or a group of `memberIds` called `name`, made once. */
export function MessageButton({ personId, memberIds, name, onOpen, ...button }) {
  const { t } = useTranslation();
  const { start, isBusy } = useStartConversation(open);

  function open(id) {
    onOpen?.();
    router.push(`/chats/${id}`);
  }

  function openGroup() {
    const group = { type: 'group', name: name.trim().slice(0, MAX_GROUP_NAME_LENGTH), memberIds };
    const existing = findGroup(group);
    return existing ? open(existing.id) : start(group);
  }

  return (
    <Button
      icon="message-outline"
      label={t('chat.message')}
      busy={isBusy}
      onPress={personId ? () => start({ type: 'direct', memberIds: [personId] }) : openGroup}
      {...button}
    />
  );
}
