import { millis } from '@companion/rules/common/durations';
import { QUARTER } from '@companion/rules/rooms/limits';

export const HOUR_WIDTH = 112;
export const ROW_HEIGHT = 60;
export const NAME_WIDTH = 104;
const LEAST_TARGET = 44;

/** How far from the timeline's left edge an instant lies. */
export function leftOf(instant, today) {
  const time = Math.min(Math.max(millis(instant), millis(today.start)), millis(today.end));
  return ((time - millis(today.start)) / QUARTER) * (HOUR_WIDTH / 4);
}

export function boxOf({ start, end }, today) {
  const left = leftOf(start, today);
  return { left, width: leftOf(end, today) - left };
}

/** The same box, but a lone quarter hour reaches over its neighbours to be wide enough to tap. */
export function targetOf(span, today) {
  const { left, width } = boxOf(span, today);
  const reach = Math.max(0, LEAST_TARGET - width) / 2;
  return {
    left: left - reach,
    width: width + 2 * reach,
    paddingHorizontal: reach + 1,
    zIndex: reach > 0 ? (span.taken ? 1 : 2) : 0,
  };
}
