import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { useMe } from '../../stores/account';
import { readersQuery } from '../../stores/chat/queries';
import { formatPhoneDay, formatPhoneTime } from '../../utils/dates';
import { Avatar } from '../ui/Avatar';
import { Fact } from '../ui/Fact';
import { Loaded } from '../ui/Loaded';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Excerpt } from './Excerpt';

function People({ titleKey, people }) {
  const { t } = useTranslation();
  if (people.length === 0) return null;
  return (
    <Section title={t(titleKey, { count: people.length })}>
      <View role="list" aria-label={t(titleKey, { count: people.length })}>
        {people.map((person) => (
          <Row
            key={person.id}
            role="listitem"
            leading={<Avatar of={person} size={36} />}
            title={person.name}
            style={styles.person}
          />
        ))}
      </View>
    </Section>
  );
}

function Readers({ messageId }) {
  const { t } = useTranslation();
  const readers = useQuery(readersQuery, { id: messageId });
  return (
    <Loaded query={readers} hint={{ message: t('conversation.details.nobody') }}>
      {({ items }) => (
        <>
          <People
            titleKey="conversation.details.readBy"
            people={items.filter(({ hasRead }) => hasRead)}
          />
          <People
            titleKey="conversation.details.notReadBy"
            people={items.filter(({ hasRead }) => !hasRead)}
          />
        </>
      )}
    </Loaded>
  );
}

export function InfoSheet({ message, actions }) {
  const { t } = useTranslation();
  const now = useNow();
  const isOwn = message.senderId === useMe().id;

  function moment(instant) {
    if (!instant) return null;
    const parts = { day: formatPhoneDay(instant, now), time: formatPhoneTime(instant) };
    return t('conversation.details.moment', parts);
  }

  return (
    <Sheet title={t('conversation.details.title')} onClose={actions.dismiss}>
      <Excerpt title={isOwn ? t('conversation.you') : message.sender.name} message={message} />
      <Fact label={t('conversation.details.sent')} value={moment(message.sentAt)} />
      <Fact label={t('conversation.details.edited')} value={moment(message.editedAt)} />
      <Fact label={t('conversation.bubble.pinned')} value={moment(message.pinnedAt)} />
      {isOwn ? <Readers messageId={message.id} /> : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({ person: { paddingHorizontal: 0, paddingVertical: 4 } });
