import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { DayStepper, useLunchDay } from '../../components/lunch/DayStepper';
import { SiteSheet } from '../../components/lunch/SiteSheet';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Loaded } from '../../components/ui/Loaded';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';

export function LunchSitesScreen() {
  const { t } = useTranslation();
  const day = useLunchDay();
  const [isAdding, setAdding] = useState(false);
  const checkIns = (count) => t('lunch.admin.checkIns', { count });

  return (
    <Screen
      scroll
      under={<DayStepper day={day} />}
      footer={<Button icon="plus" label={t('lunch.admin.add')} onPress={() => setAdding(true)} />}
    >
      <Loaded
        query={day.sites}
        hint={{ icon: 'silverware-fork-knife', message: t('lunch.admin.empty') }}
      >
        {({ items, total }) => (
          <>
            <Text variant="headline">{checkIns(total)}</Text>
            <Card flush>
              {items.map((site) => (
                <Row
                  key={site.id}
                  icon="qrcode"
                  title={site.name}
                  detail={`${site.siteCode} · ${checkIns(site.checkIns)}`}
                  trailing={<Icon name="chevron-right" />}
                  onPress={() => router.push(`/admin/lunch/${site.id}?days=${day.offset}`)}
                />
              ))}
            </Card>
          </>
        )}
      </Loaded>
      {isAdding ? <SiteSheet onClose={() => setAdding(false)} /> : null}
    </Screen>
  );
}
