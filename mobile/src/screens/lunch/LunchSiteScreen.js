import { lunchCodeFor } from '@companion/rules/lunch/codes';
import { shiftDate } from '@companion/rules/office/calendar';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { removeLunchSite } from '../../api/lunch';
import { Screen } from '../../components/layout/Screen';
import { DayStepper, useLunchDay } from '../../components/lunch/DayStepper';
import { SiteSheet } from '../../components/lunch/SiteSheet';
import { QrCode } from '../../components/scanning/QrCode';
import { printCodes } from '../../components/scanning/printCodes';
import { Card } from '../../components/ui/Card';
import { Hint } from '../../components/ui/Hint';
import { Loaded } from '../../components/ui/Loaded';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { useAction } from '../../hooks/useAction';
import { goBack } from '../../navigation/moves';
import { confirm } from '../../stores/overlays';
import { formatDate } from '../../utils/dates';

const FULL_DATE = 'EEEE d MMMM yyyy';

function Site({ site, date }) {
  const { t } = useTranslation();
  const [isRenaming, setRenaming] = useState(false);
  const removal = useAction(removeLunchSite);
  const { id, name, siteCode } = site;

  function print(dayCount) {
    const dates = Array.from({ length: dayCount }, (_, index) => shiftDate(date, index));
    const sheetFor = (day) => ({
      title: name,
      subtitle: formatDate(day, FULL_DATE),
      value: lunchCodeFor(siteCode, day),
      note: t('lunch.admin.poster'),
    });
    printCodes(dates.map(sheetFor));
  }

  async function remove() {
    const isConfirmed = await confirm({
      title: t('lunch.admin.removeTitle', { name }),
      message: t('lunch.admin.removeMessage'),
      confirmLabel: t('actions.remove'),
      destructive: true,
    });
    if (isConfirmed && (await removal.run(id))) goBack(`/admin/lunch/${id}`);
  }

  return (
    <>
      <Card>
        <Text variant="headline" center>
          {name}
        </Text>
        <Text center>{formatDate(date, FULL_DATE)}</Text>
        <QrCode value={lunchCodeFor(siteCode, date)} label={t('lunch.admin.qrCode', { name })} />
        <Text variant="detail" tone="quiet" center>
          {t('lunch.admin.checkIns', { count: site.checkIns })}
        </Text>
      </Card>
      <Card flush>
        <Row icon="printer-outline" title={t('lunch.admin.printDay')} onPress={() => print(1)} />
        <Row icon="printer-outline" title={t('lunch.admin.printWeek')} onPress={() => print(7)} />
        <Row
          icon="pencil-outline"
          title={t('lunch.admin.rename')}
          onPress={() => setRenaming(true)}
        />
        <Row icon="delete-outline" tone="error" title={t('actions.remove')} onPress={remove} />
      </Card>
      {isRenaming ? <SiteSheet site={site} onClose={() => setRenaming(false)} /> : null}
    </>
  );
}

export function LunchSiteScreen() {
  const { t } = useTranslation();
  const { id, days } = useLocalSearchParams();
  const day = useLunchDay(/^-?\d{1,4}$/.test(days) ? Number(days) : 0);
  return (
    <Screen scroll title={t('lunch.admin.site')} under={<DayStepper day={day} />}>
      <Loaded query={day.sites}>
        {({ items, date }) => {
          const site = items.find((other) => other.id === id);
          return site ? <Site site={site} date={date} /> : <Hint message={t('lunch.admin.gone')} />;
        }}
      </Loaded>
    </Screen>
  );
}
