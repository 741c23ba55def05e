import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { downloadUsage } from '../../api/roomsAdmin';
import { saveFile } from '../../device/saveFile';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { usageQuery } from '../../stores/roomsAdmin';
import { BarChart } from '../charts/BarChart';
import { HeatMap } from '../charts/HeatMap';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Fact } from '../ui/Fact';
import { Hint } from '../ui/Hint';
import { Loaded } from '../ui/Loaded';
import { Text } from '../ui/Text';

const PERIODS = [7, 30, 90];

/** From the first hour in which any room was booked to the last. */
function hoursInUse(rooms) {
  const hours = rooms[0].shareByHour.map((_share, hour) => hour);
  const used = hours.filter((hour) => rooms.some(({ shareByHour }) => shareByHour[hour] > 0));
  return hours.slice(used[0], used.at(-1) + 1);
}

function Note({ children }) {
  return (
    <Text variant="caption" tone="quiet">
      {children}
    </Text>
  );
}

function Usage({ usage: { items, openDays } }) {
  const { t } = useTranslation();
  const hours = hoursInUse(items);
  const total = (key) => items.reduce((sum, room) => sum + room[key], 0);
  const rateOf = ({ noShows, meetings }) =>
    t('rooms.usage.rate', { percent: Math.round((100 * noShows) / meetings), noShows, meetings });
  const all = { noShows: total('noShows'), meetings: total('meetings') };
  const noShowBars = items
    .filter(({ meetings }) => meetings > 0)
    .map((room) => ({ label: room.name, value: room.noShows / room.meetings, text: rateOf(room) }))
    .sort((a, b) => b.value - a.value);

  return (
    <>
      <Card>
        <Fact label={t('rooms.usage.hours')} value={Math.round(total('hoursBooked'))} />
        <Fact label={t('rooms.usage.meetings')} value={all.meetings} />
        <Fact label={t('rooms.usage.noShows')} value={all.meetings > 0 && rateOf(all)} />
      </Card>
      <Card title={t('rooms.usage.heatMap')}>
        <Note>{t('rooms.usage.heatMapNote', { count: openDays })}</Note>
        <HeatMap
          label={t('rooms.usage.heatMap')}
          corner={t('rooms.usage.corner')}
          columns={hours.map((hour) => String(hour).padStart(2, '0'))}
          rows={items.map(({ id, name, shareByHour }) => ({
            key: id,
            label: name,
            values: hours.map((hour) => shareByHour[hour]),
          }))}
        />
      </Card>
      {noShowBars.length > 0 ? (
        <Card title={t('rooms.usage.noShows')}>
          <Note>{t('rooms.usage.noShowsNote')}</Note>
          <BarChart label={t('rooms.usage.noShows')} bars={noShowBars} max={1} tone="warning" />
        </Card>
      ) : null}
    </>
  );
}

export function UsageView() {
  const { t } = useTranslation();
  const [days, setDays] = useState(30);
  const query = useQuery(usageQuery, { days });
  const download = useAction(async (period) => saveFile(await downloadUsage(period)));
  const isUnused = ({ items }) => items.every((room) => room.hoursBooked + room.meetings === 0);

  return (
    <ScrollView contentContainerStyle={styles.page}>
      <Chips
        label={t('rooms.usage.period')}
        options={PERIODS.map((value) => ({
          value,
          label: t('rooms.usage.days', { count: value }),
        }))}
        value={days}
        onChange={setDays}
      />
      <Loaded query={query}>
        {(usage) =>
          isUnused(usage) ? (
            <Hint icon="chart-box-outline" message={t('rooms.usage.empty')} />
          ) : (
            <Usage usage={usage} />
          )
        }
      </Loaded>
      <Button
        kind="outlined"
        icon="download-outline"
        label={t('rooms.usage.export')}
        busy={download.isBusy}
        onPress={() => download.run({ days })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { padding: 16, gap: 12 } });
