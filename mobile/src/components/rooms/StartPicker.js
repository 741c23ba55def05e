import { after } from '@companion/rules/common/durations';
import { QUARTER } from '@companion/rules/rooms/limits';
import { quartersOf } from '@companion/rules/rooms/times';
import { useOffice } from '../../hooks/useOffice';
import { Chips } from '../ui/Chips';
import { Stepper } from '../ui/Stepper';

/** Steps through the starts that are left today. */
export function StartStepper({ value, onChange, day: { soonest, today }, ...props }) {
  const { calendar } = useOffice();
  const earlier = after(value, -QUARTER);
  const later = value < soonest ? soonest : after(value, QUARTER);
  return (
    <Stepper
      {...props}
      text={calendar.timeOf(value)}
      onLess={earlier >= soonest ? () => onChange(earlier) : undefined}
      onMore={later < today.end ? () => onChange(later) : undefined}
    />
  );
}

/** The same starts, all at once. */
export function StartChips({ day: { soonest, today }, ...props }) {
  const { calendar } = useOffice();
  const starts = quartersOf({ start: soonest, end: today.end });
  return (
    <Chips {...props} options={starts.map((value) => ({ value, label: calendar.timeOf(value) }))} />
  );
}
