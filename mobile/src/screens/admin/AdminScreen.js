import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Checklist } from '../../components/admin/Checklist';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { destinationsFor } from '../../navigation/destinations';
import { useMe } from '../../stores/account';

export function AdminScreen() {
  const { t } = useTranslation();
  const me = useMe();

  return (
    <Screen scroll>
      <Checklist />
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
    </Screen>
  );
}
