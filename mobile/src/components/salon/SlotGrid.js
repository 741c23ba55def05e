import { seatsLeft } from '@companion/rules/salon/booking';
import { isStaffFree } from '@companion/rules/salon/staffing';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOffice } from '../../hooks/useOffice';
import { useColors } from '../../theme/useColors';
import { useIsWide } from '../../theme/useIsWide';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

const FREE = { fill: 'card', edge: 'outline', tone: 'success', time: 'text' };
const TAKEN = { fill: 'page', edge: 'border', tone: 'quiet', time: 'quiet' };
const OWN = { fill: 'selected', edge: 'link', tone: 'onSelected', time: 'onSelected' };

function partOfDay(time) {
  if (time < '12:00') return 'morning';
  return time < '17:00' ? 'afternoon' : 'evening';
}

/** A slot's look, and the key and values of its caption. */
function describe(slot, { bookings, places, staffMember }) {
  const place = places.find(({ slotId }) => slotId === slot.id);
  const count = seatsLeft(slot);
  if (slot.closedReason) return [TAKEN, 'closed'];
  if (bookings.some(({ slotId }) => slotId === slot.id)) return [OWN, 'yours'];
  if (count === 0 && place) return [OWN, 'inLine', { position: place.position }];
  if (count === 0) return [TAKEN, 'full', { count: slot.waitingCount }];
  if (staffMember && !isStaffFree(slot, staffMember.id)) return [TAKEN, 'otherStaff'];
  return [{ ...FREE, tone: count === 1 ? 'warning' : 'success' }, 'left', { count }];
}

function SlotTile({ slot, viewer, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const time = useOffice().calendar.timeOf(slot.start);
  const [look, key, values] = describe(slot, viewer);
  const caption = t(`salon.slot.${key}`, values);
  return (
    <Tap
      filled
      label={`${time}, ${caption}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors[look.fill], borderColor: colors[look.edge] }]}
    >
      <Text variant="title" tone={look.time}>
        {time}
      </Text>
      <Text variant="small" weight="medium" tone={look.tone} center>
        {caption}
      </Text>
    </Tap>
  );
}

/** One day's slots by part of the day. Full and closed ones stay, and can be chosen too. */
export function SlotGrid({ slots, onChoose, ...viewer }) {
  const { t } = useTranslation();
  const { calendar } = useOffice();
  const width = useIsWide() ? '20%' : '33.33%';
  const partOf = (slot) => partOfDay(calendar.timeOf(slot.start));

  return [...new Set(slots.map(partOf))].map((part) => (
    <View key={part} style={styles.part}>
      <Text variant="detail" weight="medium" tone="quiet">
        {t(`salon.book.${part}`)}
      </Text>
      <View style={styles.grid}>
        {slots
          .filter((slot) => partOf(slot) === part)
          .map((slot) => (
            <View key={slot.id} style={[styles.cell, { width }]}>
              <SlotTile slot={slot} viewer={viewer} onPress={() => onChoose(slot)} />
            </View>
          ))}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  part: { gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { padding: 4 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 8,
    paddingHorizontal: 2,
    borderRadius: 8,
    borderWidth: 1,
  },
});
