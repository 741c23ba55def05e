import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ManualCode } from '../../components/passes/ManualCode';
import { PassCard } from '../../components/passes/PassCard';
import { useGuardDesk } from '../../components/passes/useGuardDesk';
import { Outcome } from '../../components/scanning/Outcome';
import { Scanner } from '../../components/scanning/Scanner';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { OfficeTimeNote } from '../../components/ui/OfficeTimeNote';
import { useConnection } from '../../live/connection';

/** Green only for what the server has just said, over a connection that still stands. */
function outcomeOf({ pass, recorded, error }, isOffline, t) {
  const say = (tone, key, detail) => ({ tone, title: t(`passes.guard.${key}`), detail });
  if (recorded) return say('success', `recorded.${recorded}`);
  if (error?.isRefusal) return say('error', pass ? 'notRecorded' : 'notValid', error.message);
  if (error || isOffline) return say('warning', 'unverified', t('passes.guard.unverifiedDetail'));
  if (!pass) return say(undefined, 'checking');
  const { valid, step, message } = pass.verdict;
  return valid
    ? say('success', 'valid', t(`passes.guard.may.${step}`))
    : say('error', 'notValid', message);
}

function Actions({ desk: { scan, read, record, clear, isBusy }, isOffline }) {
  const { t } = useTranslation();
  const { code, pass, recorded, error } = scan;
  // A record that got no answer stays on offer: its idempotency key makes a second try safe.
  const step = !recorded && !error?.isRefusal && pass?.verdict.step;
  const mayRetry = !pass && error && !error.isRefusal;
  return (
    <>
      {step ? (
        <Button
          label={t(`passes.guard.record.${step}`)}
          busy={isBusy}
          disabled={isOffline}
          onPress={record}
        />
      ) : null}
      {mayRetry ? <Button label={t('actions.retry')} onPress={() => read(code)} /> : null}
      <Button
        kind="outlined"
        icon="qrcode-scan"
        label={t('passes.guard.next')}
        disabled={isBusy}
        onPress={clear}
      />
    </>
  );
}

export function GuardScreen() {
  const { t } = useTranslation();
  const desk = useGuardDesk();
  const { scan } = desk;
  const isOffline = useConnection(({ status }) => status === 'offline');
  const [typed, setTyped] = useState('');

  function clear() {
    if (scan.pass) setTyped('');
    desk.clear();
  }

  function lookUpTyped(code, text) {
    setTyped(text);
    desk.read(code);
  }

  if (scan) {
    return (
      <Screen scroll footer={<Actions desk={{ ...desk, clear }} isOffline={isOffline} />}>
        <Outcome {...outcomeOf(scan, isOffline, t)} />
        {scan.pass ? <PassCard kind={scan.pass.kind} pass={scan.pass} photoSize={88} /> : null}
        <OfficeTimeNote />
      </Screen>
    );
  }
  return (
    <Screen scroll>
      <Notice tone="warning" message={isOffline && t('passes.guard.offline')} />
      <Scanner
        facing="front"
        hint={t('passes.guard.hint')}
        reason={t('passes.guard.cameraNeed')}
        onScan={desk.read}
      />
      <ManualCode typed={typed} onSubmit={lookUpTyped} />
    </Screen>
  );
}
