import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../stores/account';
import { changeGroup, removeMember } from '../../stores/chat/conversationActions';
import { confirm } from '../../stores/overlays';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { useStartConversation } from './useStartConversation';

export function MemberSheet({ group, member: { id, name }, onClose }) {
  const { t } = useTranslation();
  const isOwner = group.ownerId === useMe().id;
  const { start } = useStartConversation((chatId) => leaveFor(`/chats/${chatId}`));
  const actions = {
    handOver: useAction((ownerId, options) => changeGroup(group.id, { ownerId }, options)),
    remove: useAction((memberId, options) => removeMember(group.id, memberId, options)),
  };

  function leaveFor(path) {
    onClose();
    router.push(path);
  }

  async function ask(action) {
    onClose();
    const isConfirmed = await confirm({
      title: t(`chat.info.${action}Title`, { name }),
      message: t(`chat.info.${action}Message`),
      confirmLabel: t(`chat.info.${action}`),
      destructive: action === 'remove',
    });
    if (isConfirmed) await actions[action].run(id);
  }

  return (
    <Sheet flush title={name} onClose={onClose}>
      <Row
        icon="message-outline"
        title={t('chat.message')}
        onPress={() => start({ type: 'direct', memberIds: [id] })}
      />
      <Row
        icon="account-outline"
        title={t('chat.info.profile')}
        onPress={() => leaveFor(`/directory/${id}`)}
      />
      {isOwner ? (
        <>
          <Row
            icon="crown-outline"
            title={t('chat.info.handOver')}
            onPress={() => ask('handOver')}
          />
          <Row
            icon="account-remove-outline"
            tone="error"
            title={t('chat.info.remove')}
            onPress={() => ask('remove')}
          />
        </>
      ) : null}
    </Sheet>
  );
}
