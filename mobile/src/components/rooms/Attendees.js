import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../stores/account';
import { MessageButton } from '../chat/MessageButton';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { CapacityWarning } from './CapacityWarning';

/** Who is at a meeting, and a way to message them all. `onInvite` is for those who may. */
export function Attendees({ booking: { title, room, holder, invitees }, onInvite }) {
  const { t } = useTranslation();
  const me = useMe();
  const people = [holder, ...invitees];
  const otherIds = people.map(({ id }) => id).filter((id) => id !== me.id);

  return (
    <Section
      title={t('rooms.people.heading', { count: people.length })}
      action={onInvite && { label: t('rooms.people.invite'), onPress: onInvite }}
    >
      <CapacityWarning room={room} invitees={invitees} />
      <Card flush>
        {people.map((person) => (
          <Row
            key={person.id}
            leading={<Avatar of={person} size={36} />}
            title={person.name}
            detail={person === holder ? t('rooms.people.holder') : undefined}
            onPress={() => router.push(`/directory/${person.id}`)}
          />
        ))}
      </Card>
      {otherIds.length === 1 ? <MessageButton kind="outlined" personId={otherIds[0]} /> : null}
      {otherIds.length > 1 ? (
        <MessageButton
          kind="outlined"
          memberIds={otherIds}
          name={title}
          label={t('rooms.people.messageAll')}
        />
      ) : null}
    </Section>
  );
}
