import { NOTIFYING_MODULES } from '@companion/rules/notifications/modules';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setModuleNotifications } from '../../api/notifications';
import { updateMe } from '../../auth/session';
import { PersonRow } from '../../components/directory/PersonRow';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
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
  const isEmployee = me.roles.includes('employee');

  return (
    <Screen scroll>
      <Card flush>
        <PersonRow person={me} />
        {isEmployee ? (
          <Row
            icon="account-edit-outline"
            title={t('settings.editProfile')}
            detail={me.deskLocation}
            onPress={() => router.push('/settings/profile')}
          />
        ) : null}
      </Card>
      {isEmployee ? (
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
