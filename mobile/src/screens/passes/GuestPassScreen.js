import { isOpen } from '@companion/rules/passes/status';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { EndPassButton } from '../../components/passes/EndPassButton';
import { GuestTicket } from '../../components/passes/GuestTicket';
import { PassCard } from '../../components/passes/PassCard';
import { useOwnPass } from '../../components/passes/useOwnPass';
import { Loaded } from '../../components/ui/Loaded';
import { OfficeTimeNote } from '../../components/ui/OfficeTimeNote';
import { useNow } from '../../hooks/useNow';

function GuestPass({ pass }) {
  const isActive = isOpen(pass, useNow());
  return (
    <>
      {isActive ? <GuestTicket pass={pass} /> : null}
      <PassCard kind="guest" pass={pass} />
      <OfficeTimeNote />
      {isActive ? <EndPassButton kind="guest" id={pass.id} /> : null}
    </>
  );
}

export function GuestPassScreen() {
  const { t } = useTranslation();
  return (
    <Screen scroll title={t('passes.guest.title')}>
      <Loaded query={useOwnPass('guest')}>{(pass) => <GuestPass pass={pass} />}</Loaded>
    </Screen>
  );
}
