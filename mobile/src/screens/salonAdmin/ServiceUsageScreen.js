import { useState } from 'react';
import { View } from 'react-native';
import { downloadUsage } from '../../api/salonAdmin';
import { BarChart } from '../../components/charts/BarChart';
import { ServiceTabs, useServiceParam } from '../../components/frontDesk/ServiceTabs';
import { Screen } from '../../components/layout/Screen';
import { weekdayName } from '../../components/salon/words';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chips } from '../../components/ui/Chips';
import { Hint } from '../../components/ui/Hint';
import { Loaded } from '../../components/ui/Loaded';
import { Text } from '../../components/ui/Text';
import { saveFile } from '../../device/saveFile';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n/translate';
import { serviceUsageQuery } from '../../stores/salonOffice';
import { formatDate } from '../../utils/dates';

const RANGES = [1, 4, 12, 26];

const BREAKDOWNS = {
  byWeekday: (key) => weekdayName(Number(key)),
  byHour: (key) => key,
  byWeek: (key) => t('salon.usage.weekOf', { monday: formatDate(key, 'd MMM') }),
};

function share(part, whole) {
  const value = whole > 0 ? part / whole : 0;
  return { value, text: t('salon.usage.share', { percent: Math.round(value * 100), part, whole }) };
}

const CHARTS = {
  fill: { max: 1, barOf: ({ filled, seats }) => share(filled, seats) },
  demand: {
    tone: 'secondary',
    barOf: ({ waitlisted: count }) => ({ value: count, text: t('salon.usage.joined', { count }) }),
  },
  noShows: {
    tone: 'warning',
    barOf: ({ noShows, attended }) => share(noShows, noShows + attended),
  },
};

function Charts({ usage, breakdown }) {
  return Object.entries(CHARTS).map(([name, { barOf, ...look }]) => (
    <Card key={name} title={t(`salon.usage.${name}`)}>
      <Text variant="figure">{barOf(usage.total).text}</Text>
      <BarChart
        {...look}
        label={t(`salon.usage.${name}`)}
        bars={usage[breakdown].map((row) => ({
          label: BREAKDOWNS[breakdown](row.key),
          ...barOf(row),
        }))}
      />
    </Card>
  ));
}

export function ServiceUsageScreen() {
  const service = useServiceParam();
  const [weeks, setWeeks] = useState(4);
  const [breakdown, setBreakdown] = useState('byWeekday');
  const download = useAction(async (range) => saveFile(await downloadUsage(range)));

  const exportButton = (
    <Button
      kind="text"
      label={t('salon.usage.export')}
      busy={download.isBusy}
      onPress={() => download.run({ service, weeks })}
    />
  );
  return (
    <Screen scroll title={t('salon.usage.title')} actions={exportButton} under={<ServiceTabs />}>
      <View>
        <Chips
          scroll
          label={t('salon.usage.period')}
          options={RANGES.map((count) => ({
            value: count,
            label: t('salon.usage.weeks', { count }),
          }))}
          value={weeks}
          onChange={setWeeks}
        />
        <Chips
          scroll
          label={t('salon.usage.breakdown')}
          options={Object.keys(BREAKDOWNS).map((value) => ({
            value,
            label: t(`salon.usage.${value}`),
          }))}
          value={breakdown}
          onChange={setBreakdown}
        />
      </View>
      <Loaded query={useQuery(serviceUsageQuery, { service, weeks })}>
        {(usage) =>
          usage.total.seats > 0 ? (
            <Charts usage={usage} breakdown={breakdown} />
          ) : (
            <Hint icon="chart-bar" message={t('salon.usage.empty')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
