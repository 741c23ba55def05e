import { matcherFor } from '@companion/rules/common/fold';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSearch } from '../../hooks/useSearch';
import { useMe } from '../../stores/account';
import { messageSearchQuery } from '../../stores/chat/queries';
import { directoryQuery } from '../../stores/directory';
import { firstNameOf, previewOf } from '../../utils/messageText';
import { snippetOf } from '../../utils/snippet';
import { PersonRow } from '../directory/PersonRow';
import { Notice } from '../ui/Notice';
import { QueryList } from '../ui/QueryList';
import { Text } from '../ui/Text';
import { ConversationAvatar } from './ConversationAvatar';
import { MessageRow } from './MessageRow';
import { useStartConversation } from './useStartConversation';

const MOST_PEOPLE = 5;

function Hit({ message, conversation, query, onOpen }) {
  const { t } = useTranslation();
  const isOwn = message.senderId === useMe().id;
  const name = isOwn ? t('chat.you') : firstNameOf(message.sender.name);
  const parts = snippetOf(previewOf(message), query).map(({ text, isMatch }, index) => (
    <Text key={index} variant="detail" {...(isMatch ? { weight: 'bold' } : { tone: 'quiet' })}>
      {text}
    </Text>
  ));
  return (
    <MessageRow
      message={message}
      leading={<ConversationAvatar conversation={conversation} />}
      title={conversation.title}
      detail={[`${t('chat.row.speaker', { name })} `, ...parts]}
      onPress={() => onOpen(conversation.id, message.seq)}
    />
  );
}

function under(section, records) {
  const items = records.map((record) => ({ id: `${section}/${record.id}`, section, record }));
  return items.length > 0 ? [{ id: section, heading: section }, ...items] : [];
}

/** Chats by name, then colleagues with no chat yet, then messages. */
export function SearchResults({ text, conversations, renderConversation, onOpen }) {
  const { t } = useTranslation();
  const me = useMe();
  const hits = useSearch(messageSearchQuery, text);
  const people = useSearch(directoryQuery, text);
  const { start } = useStartConversation(onOpen);

  const matches = matcherFor(text);
  const byId = new Map(conversations.map((conversation) => [conversation.id, conversation]));
  const knownIds = new Set([me.id, ...conversations.map(({ peer }) => peer?.id)]);
  const others = people.data?.items.filter(({ id, name }) => !knownIds.has(id) && matches(name));
  const items = [
    ...under(
      'chats',
      conversations.filter(({ title }) => matches(title)),
    ),
    ...under('people', others?.slice(0, MOST_PEOPLE) ?? []),
    ...under('messages', hits.data?.items.filter((hit) => byId.has(hit.conversationId)) ?? []),
  ];

  function renderItem({ heading, section, record }) {
    if (section === 'chats') return renderConversation(record);
    if (section === 'people') {
      const open = () => start({ type: 'direct', memberIds: [record.id] });
      return <PersonRow person={record} onPress={open} />;
    }
    if (section === 'messages') {
      const conversation = byId.get(record.conversationId);
      return <Hit message={record} conversation={conversation} query={hits.q} onOpen={onOpen} />;
    }
    return (
      <Text
        role="heading"
        aria-level={2}
        variant="caption"
        weight="bold"
        tone="quiet"
        style={styles.heading}
      >
        {t(`chat.list.sections.${heading}`)}
      </Text>
    );
  }

  const isPartial = items.length > 0 && hits.error;
  return (
    <QueryList
      query={items.length > 0 ? { ...hits, data: { items } } : hits}
      items={items}
      header={
        isPartial ? <Notice tone="neutral" message={t('chat.list.searchingOffline')} /> : null
      }
      hint={{ icon: 'magnify', message: t('states.noMatches', { query: text.trim() }) }}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 4 },
});
