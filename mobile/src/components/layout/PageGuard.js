import { Redirect, useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { OnScreenContext } from '../../hooks/useQuery';
import { destinationOf, mayOpen, startPathFor } from '../../navigation/destinations';
import { switchTo } from '../../navigation/moves';
import { useMe } from '../../stores/account';
import { Card } from '../ui/Card';
import { CrashBoundary } from '../ui/CrashBoundary';
import { Hint } from '../ui/Hint';
import { PageContext } from './PageContext';
import { Screen } from './Screen';

function Closed({ title, ...hint }) {
  return (
    <Screen scroll>
      <Card title={title}>
        <Hint {...hint} />
      </Card>
    </Screen>
  );
}

function Guarded({ path, children }) {
  const { t } = useTranslation();
  const me = useMe();
  const destination = destinationOf(path);
  const { key, icon, flag, needs = [] } = destination;

  if (!mayOpen(me, destination)) {
    if (path === '/') return <Redirect href={startPathFor(me)} />;
    const action = { label: t('errors.goHome'), onPress: () => switchTo('/') };
    return <Closed icon="lock-outline" message={t('errors.notAllowed')} action={action} />;
  }
  if (flag && !me.flags[flag]) {
    const message = t('states.comingSoonDetail', { name: t(`destinations.${key}.name`) });
    return <Closed title={t('states.comingSoon')} icon={icon} message={message} />;
  }
  if (needs.some((setting) => !me.office[setting]))
    return <Closed icon={icon} message={t('errors.officeNotSetUp')} />;
  return children;
}

/** Wraps every page. One that may not be shown is never mounted, so it makes no requests. */
export function PageGuard({ path, children }) {
  return (
    <PageContext value={path}>
      <OnScreenContext value={useIsFocused()}>
        <CrashBoundary frame={(apology) => <Screen scroll>{apology}</Screen>}>
          <Guarded path={path}>{children}</Guarded>
        </CrashBoundary>
      </OnScreenContext>
    </PageContext>
  );
}
