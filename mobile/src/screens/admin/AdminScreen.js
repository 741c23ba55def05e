import { FLAGS } from '@companion/rules/office/flags';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { setFlag } from '../../api/office';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { destinationsFor } from '../../navigation/destinations';
import { useMe } from '../../stores/account';

function FlagSwitch({ flag }) {
  const { t } = useTranslation();
  const toggle = useAction((enabled, options) => setFlag(flag, enabled, options));
  return (
    <SwitchRow title={t(`modules.${flag}`)} value={useMe().flags[flag]} onChange={toggle.run} />
  );
}

export function AdminScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const isSetUp = me.office.timeZone && me.office.currency;

  return (
    <Screen scroll>
      {isSetUp ? null : <Notice tone="warning" message={t('errors.officeNotSetUp')} />}
      <Card flush>
        {destinationsFor(me, 'admin').map(({ key, path, icon }) => (
          <Row
            key={key}
            icon={icon}
            title={t(`destinations.${key}.name`)}
            detail={t(`destinations.${key}.caption`)}
            trailing={<Icon name="chevron-right" />}
            onPress={() => router.push(path)}
          />
        ))}
      </Card>
      <Section title={t('admin.features')} note={t('admin.featuresNote')}>
        <Card flush>
          {FLAGS.map((flag) => (
            <FlagSwitch key={flag} flag={flag} />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
