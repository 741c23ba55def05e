import { millis } from '@companion/rules/common/durations';
import { QUARTER } from '@companion/rules/rooms/limits';

export const HOUR_WIDTH = 96;
export const ROW_HEIGHT = 60;
export const NAME_WIDTH = 104;

/** How far from the timeline's left edge an instant lies. */
export function leftOf(instant, today) {
  const time = Math.min(Math.max(millis(instant), millis(today.start)), millis(today.end));
  return ((time - millis(today.start)) / QUARTER) * (HOUR_WIDTH / 4);
}

export function boxOf({ start, end }, today) {
  const left = leftOf(start, today);
  return { left, width: leftOf(end, today) - left };
}
