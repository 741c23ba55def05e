import { MAX_FORWARD_TARGETS } from '@companion/rules/chat/limits';
import { matcherFor } from '@companion/rules/common/fold';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { forwardMessages } from '../../stores/chat/messageActions';
import { showToast } from '../../stores/overlays';
import { ConversationAvatar } from '../chat/ConversationAvatar';
import { useListedConversations } from '../chat/useListedConversations';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { QueryList } from '../ui/QueryList';
import { Row } from '../ui/Row';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { canWriteIn, subtitleOf } from './describe';

function Target({ conversation, isChosen, onPress }) {
  return (
    <Row
      role="checkbox"
      aria-checked={isChosen}
      leading={<ConversationAvatar conversation={conversation} />}
      title={conversation.title}
      detail={subtitleOf(conversation)}
      trailing={
        <Icon
          name={isChosen ? 'check-circle' : 'circle-outline'}
          size={24}
          tone={isChosen ? 'link' : 'outline'}
        />
      }
      onPress={onPress}
    />
  );
}

export function ForwardSheet({ messages, actions }) {
  const { t } = useTranslation();
  const conversations = useListedConversations();
  const [text, setText] = useState('');
  const [chosen, setChosen] = useState([]);
  const [problem, setProblem] = useState(null);
  const count = chosen.length;
  const matches = matcherFor(text);
  const isChosen = ({ id }) => chosen.some((other) => other.id === id);

  const forward = useAction(
    async (conversationIds, options) => {
      const messageIds = messages.map(({ id }) => id);
      await forwardMessages(messageIds, conversationIds, options);
      actions.dismiss();
      actions.endSelection();
      showToast(t('conversation.forward.done', { count, name: chosen[0].title }));
    },
    { onError: (error) => setProblem(error.message) },
  );

  function toggle(conversation) {
    setProblem(null);
    if (isChosen(conversation)) setChosen(chosen.filter(({ id }) => id !== conversation.id));
    else if (count < MAX_FORWARD_TARGETS) setChosen([...chosen, conversation]);
    else setProblem(t('conversation.forward.limit', { count: MAX_FORWARD_TARGETS }));
  }

  const footer = (
    <>
      <Notice tone="error" message={problem} />
      <Text variant="detail" tone="quiet" numberOfLines={2}>
        {chosen.map(({ title }) => title).join(', ') ||
          t('conversation.forward.choose', { count: MAX_FORWARD_TARGETS })}
      </Text>
      <Button
        label={count ? t('conversation.forward.submit', { count }) : t('conversation.menu.forward')}
        disabled={count === 0}
        busy={forward.isBusy}
        onPress={() => forward.run(chosen.map(({ id }) => id))}
      />
    </>
  );

  return (
    <Sheet
      tall
      title={t('conversation.forward.title', { count: messages.length })}
      onClose={actions.dismiss}
      footer={footer}
    >
      <SearchField label={t('conversation.forward.search')} value={text} onChange={setText} />
      <QueryList
        query={conversations}
        items={conversations.data?.items.filter((item) => canWriteIn(item) && matches(item.title))}
        hint={{ icon: 'magnify', message: t('states.noMatches', { query: text }) }}
        renderItem={(item) => (
          <Target conversation={item} isChosen={isChosen(item)} onPress={() => toggle(item)} />
        )}
      />
    </Sheet>
  );
}
