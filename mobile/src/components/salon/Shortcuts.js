import { firstAvailable } from '@companion/rules/salon/availability';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOffice } from '../../hooks/useOffice';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { titleOf } from './words';

function Shortcut({ icon, title, slot, detail, onPress }) {
  const when = useOffice().dayAndTime(slot.start);
  return (
    <Card
      label={[title, when, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.shortcut}
    >
      <View style={styles.title}>
        <Icon name={icon} size={18} tone="link" />
        <Text variant="detail" weight="bold" tone="link" style={styles.shrinking}>
          {title}
        </Text>
      </View>
      <Text variant="detail" weight="medium">
        {when}
      </Text>
      {detail ? (
        <Text variant="caption" tone="quiet" numberOfLines={2}>
          {detail}
        </Text>
      ) : null}
    </Card>
  );
}

/** The last visit's treatment in the first free slot, with the same staff member if possible. */
function repeatOf(visit, { treatments, staff }, daysWith) {
  const treatment = treatments.find(({ id }) => id === visit.treatmentId);
  if (visit.treatmentId && !treatment) return undefined;
  const regular = staff.find(({ id }) => id === (visit.staffId ?? visit.preferredStaffId));
  const member = regular && firstAvailable(daysWith(regular.id)) ? regular : undefined;
  const slot = firstAvailable(daysWith(member?.id));
  return slot && { slot, treatment, member };
}

/** "First available" for the current choice, and "Book again". `onChoose` takes a slot and a choice. */
export function Shortcuts({ week, choice, lastVisit, movingId, daysWith, onChoose }) {
  const { t } = useTranslation();
  const slot = firstAvailable(daysWith(choice.member?.id), movingId);
  const offers = [
    slot && { ...choice, slot, key: 'first', icon: 'lightning-bolt-outline' },
    lastVisit &&
      !movingId && { ...repeatOf(lastVisit, week, daysWith), key: 'again', icon: 'repeat' },
  ].filter((offer) => offer?.slot);

  if (offers.length === 0) return null;
  return (
    <View style={styles.row}>
      {offers.map(({ key, icon, slot: offered, treatment, member }) => (
        <Shortcut
          key={key}
          icon={icon}
          title={t(`salon.book.${key}`)}
          slot={offered}
          detail={titleOf({ ...offered, treatment: treatment?.name, staff: member?.name })}
          onPress={() => onChoose(offered, { treatment, member })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  shortcut: { flex: 1, padding: 12, gap: 0 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 4, marginBottom: 2 },
  shrinking: { flexShrink: 1 },
});
