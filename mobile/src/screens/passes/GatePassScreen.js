import { canWithdraw, opensAt, statusAt } from '@companion/rules/passes/status';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { EndPassButton } from '../../components/passes/EndPassButton';
import { PassCard } from '../../components/passes/PassCard';
import { PassCode } from '../../components/passes/PassCode';
import { useOwnPass } from '../../components/passes/useOwnPass';
import { Card } from '../../components/ui/Card';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { OfficeTimeNote } from '../../components/ui/OfficeTimeNote';
import { Text } from '../../components/ui/Text';
import { useNow } from '../../hooks/useNow';
import { useOffice } from '../../hooks/useOffice';

function GatePass({ pass }) {
  const { t } = useTranslation();
  const { calendar } = useOffice();
  const now = useNow();
  const status = statusAt(pass, now);
  const time = calendar.timeOf(opensAt('gate', pass));

  return (
    <>
      <Notice icon="timer-sand" message={status === 'pending' && t('passes.gate.waiting')} />
      {status === 'approved' ? (
        <Card>
          <PassCode kind="gate" code={pass.code} />
          <Text variant="detail" tone="quiet" center>
            {pass.scannedOutAt ? t('passes.gate.showAgain') : t('passes.gate.show', { time })}
          </Text>
        </Card>
      ) : null}
      <PassCard kind="gate" pass={pass} />
      <OfficeTimeNote />
      {canWithdraw(pass, now) ? <EndPassButton kind="gate" id={pass.id} /> : null}
    </>
  );
}

export function GatePassScreen() {
  const { t } = useTranslation();
  return (
    <Screen scroll title={t('passes.gate.title')}>
      <Loaded query={useOwnPass('gate')}>{(pass) => <GatePass pass={pass} />}</Loaded>
    </Screen>
  );
}
