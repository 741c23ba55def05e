import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ServiceTabs, useServiceParam } from '../../components/frontDesk/ServiceTabs';
import { Screen } from '../../components/layout/Screen';
import { dotted } from '../../components/salon/words';
import { ClosureList } from '../../components/salonAdmin/ClosureList';
import { EntryList } from '../../components/salonAdmin/EntryList';
import { ExtraSlotList } from '../../components/salonAdmin/ExtraSlotList';
import { WeeklyCapSheet } from '../../components/salonAdmin/WeeklyCapSheet';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Loaded } from '../../components/ui/Loaded';
import { Row } from '../../components/ui/Row';
import { useQuery } from '../../hooks/useQuery';
import { setUpQuery } from '../../stores/salonOffice';

function describeTemplate({ days, slotMinutes, capacity }, t) {
  return dotted(
    t('salon.admin.hours.openDays', { count: days.filter(({ isOpen }) => isOpen).length }),
    t('salon.minutes', { count: slotMinutes }),
    t('salon.admin.seatCount', { count: capacity }),
  );
}

function Settings({ service, template, weeklyCap }) {
  const { t } = useTranslation();
  const [isEditingCap, setEditingCap] = useState(false);
  const trailing = <Icon name="chevron-right" />;
  const open = (page) => router.push(`/admin/salon/${page}?service=${service}`);
  return (
    <Card flush>
      <Row
        icon="clock-outline"
        title={t('salon.admin.hours.title')}
        detail={template ? describeTemplate(template, t) : t('salon.admin.hours.unset')}
        trailing={trailing}
        onPress={() => open('hours')}
      />
      <Row
        icon="scale-balance"
        title={t('salon.admin.cap.title')}
        detail={
          weeklyCap ? t('salon.admin.cap.value', { count: weeklyCap }) : t('salon.admin.cap.off')
        }
        trailing={trailing}
        onPress={() => setEditingCap(true)}
      />
      <Row
        icon="chart-bar"
        title={t('salon.usage.title')}
        detail={t('salon.usage.caption')}
        trailing={trailing}
        onPress={() => open('usage')}
      />
      {isEditingCap ? (
        <WeeklyCapSheet
          service={service}
          weeklyCap={weeklyCap}
          onClose={() => setEditingCap(false)}
        />
      ) : null}
    </Card>
  );
}

export function ServiceSetUpScreen() {
  const service = useServiceParam();
  return (
    <Screen scroll under={<ServiceTabs />}>
      <Loaded query={useQuery(setUpQuery, { service })}>
        {({ template, weeklyCap, treatments, staff, closures, extraSlots }) => (
          <>
            <Settings service={service} template={template} weeklyCap={weeklyCap} />
            <EntryList service={service} list="treatments" entries={treatments} />
            <EntryList service={service} list="staff" entries={staff} />
            <ClosureList service={service} closures={closures} />
            <ExtraSlotList service={service} slots={extraSlots} staff={staff} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
