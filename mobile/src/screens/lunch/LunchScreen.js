import { readLunchCode } from '@companion/rules/lunch/codes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checkInForLunch } from '../../api/lunch';
import { Screen } from '../../components/layout/Screen';
import { Outcome } from '../../components/scanning/Outcome';
import { Scanner } from '../../components/scanning/Scanner';
import { Button } from '../../components/ui/Button';
import { OfficeTimeNote } from '../../components/ui/OfficeTimeNote';
import { useAction } from '../../hooks/useAction';
import { useOffice } from '../../hooks/useOffice';
import { goBack } from '../../navigation/moves';
import { formatDate } from '../../utils/dates';

/** `outcome` is what to show in place of the camera, or null while scanning. */
function useCheckIn() {
  const { t } = useTranslation();
  const { calendar } = useOffice();
  const [outcome, setOutcome] = useState(null);
  const refuse = (detail) => setOutcome({ tone: 'error', title: t('lunch.notCheckedIn'), detail });

  async function checkIn(code, options) {
    setOutcome({ title: t('lunch.checkingIn') });
    const { at, date, siteName } = await checkInForLunch(code, options);
    const title = t('lunch.checkedIn', { time: calendar.timeOf(at) });
    setOutcome({ tone: 'success', title, detail: `${siteName} · ${formatDate(date)}` });
  }

  function onError({ code, message }) {
    if (code !== 'already_checked_in') return refuse(message);
    setOutcome({ tone: 'info', title: message, detail: t('lunch.oncePerDay') });
  }

  const { run } = useAction(checkIn, { onError });
  function read(text) {
    const code = readLunchCode(text);
    if (code) run(code);
    else refuse(t('lunch.notLunchCode'));
  }

  return { outcome, read, clear: () => setOutcome(null) };
}

export function LunchScreen() {
  const { t } = useTranslation();
  const { outcome, read, clear } = useCheckIn();
  const next =
    outcome?.tone === 'error'
      ? { label: t('lunch.scanAgain'), onPress: clear }
      : { label: t('actions.done'), onPress: goBack };

  return (
    <Screen scroll footer={outcome?.tone ? <Button {...next} /> : null}>
      {outcome ? (
        <Outcome {...outcome} />
      ) : (
        <Scanner
          facing="back"
          hint={t('lunch.hint')}
          reason={t('lunch.cameraNeed')}
          onScan={read}
        />
      )}
      {outcome ? <OfficeTimeNote /> : null}
    </Screen>
  );
}
