import { useTranslation } from 'react-i18next';
import { revokeSessions } from '../../api/admin';
import { useAction } from '../../hooks/useAction';
import { useFreshQuery } from '../../hooks/useFreshQuery';
import { useOffice } from '../../hooks/useOffice';
import { sessionsQuery } from '../../stores/admin';
import { confirm } from '../../stores/overlays';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

const ICONS = { android: 'cellphone', ios: 'cellphone', browser: 'web', script: 'console' };

function SessionRow({ session, onSignOut }) {
  const { t } = useTranslation();
  const { dayAndTime, dayName, calendar } = useOffice();
  const name = t(`staff.sessions.platforms.${session.platform ?? 'other'}`);
  const since = dayAndTime(session.createdAt);
  return (
    <Row
      icon={ICONS[session.platform] ?? 'devices'}
      title={session.isCurrent ? t('staff.sessions.current', { name }) : name}
      detail={t('staff.sessions.times', {
        since,
        used: dayName(calendar.dateOf(session.lastUsedAt)),
      })}
      trailing={
        <Button
          kind="text"
          compact
          destructive
          label={t('signOut.action')}
          accessibilityLabel={t('staff.sessions.signOutOf', { name, since })}
          onPress={onSignOut}
        />
      }
    />
  );
}

export function Sessions({ person: { id, name } }) {
  const { t } = useTranslation();
  const query = useFreshQuery(sessionsQuery, { id });
  const revoke = useAction(revokeSessions);

  async function signOut(sessionId) {
    const isSure = await confirm({
      title: t(sessionId ? 'staff.sessions.askOne' : 'staff.sessions.askAll', { name }),
      message: t('staff.sessions.consequences'),
      confirmLabel: t('signOut.action'),
      destructive: true,
    });
    if (isSure && (await revoke.run({ id, sessionId }))) sessionsQuery.invalidate();
  }

  return (
    <Section
      title={t('staff.sessions.title')}
      action={
        query.data?.items.length > 1 && {
          label: t('staff.sessions.signOutAll'),
          onPress: () => signOut(),
        }
      }
    >
      <Card flush>
        <Loaded query={query} hint={{ message: t('staff.sessions.empty') }}>
          {({ items }) =>
            items.map((session) => (
              <SessionRow
                key={session.id}
                session={session}
                onSignOut={() => signOut(session.id)}
              />
            ))
          }
        </Loaded>
      </Card>
    </Section>
  );
}
