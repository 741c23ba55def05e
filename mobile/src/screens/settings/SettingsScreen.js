import { NOTIFYING_MODULES } from '@companion/rules/notifications/modules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setModuleNotifications } from '../../api/notifications';
import { updateMe } from '../../auth/session';
import { PersonRow } from '../../components/directory/PersonRow';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { systemAlerts } from '../../device/systemAlerts';
import { useAction } from '../../hooks/useAction';
import { useSignOut } from '../../hooks/useSignOut';
import { useMe } from '../../stores/account';

function ModuleSwitch({ module }) {
  const { t } = useTranslation();
  const isOn = !useMe().mutedModules.includes(module);
  const toggle = useAction(async (enabled, options) =>
    updateMe(await setModuleNotifications(module, enabled, options)),
  );
  return <SwitchRow title={t(`modules.${module}`)} value={isOn} onChange={toggle.run} />;
}

function BrowserAlertsButton() {
  const { t } = useTranslation();
  const [permission, setPermission] = useState(systemAlerts?.permission());
  if (permission !== 'default') return null;
  return (
    <Button
      kind="tonal"
      label={t('settings.allowBrowserAlerts')}
      onPress={() => systemAlerts.ask().then(setPermission)}
    />
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const signOut = useSignOut();

  return (
    <Screen scroll>
      <Card flush>
        <PersonRow person={me} />
      </Card>
      {me.roles.includes('employee') ? (
        <Section title={t('settings.notifications')} note={t('settings.notificationsNote')}>
          <Card flush>
            {NOTIFYING_MODULES.map((module) => (
              <ModuleSwitch key={module} module={module} />
            ))}
          </Card>
          <BrowserAlertsButton />
        </Section>
      ) : null}
      <Button
        kind="outlined"
        destructive
        icon="logout"
        label={t('signOut.action')}
        onPress={signOut}
      />
    </Screen>
  );
}
