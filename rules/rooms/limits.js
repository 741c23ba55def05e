import { HOUR, MINUTE } from '../common/durations.js';

/** The unit of every booking. All zones differ from UTC by whole quarters, so none is needed. */
export const QUARTER = 15 * MINUTE;
export const MAX_LENGTH = 4 * HOUR;

/** How long before the start the reminder goes out and check-in opens. */
export const LEAD_TIME = 10 * MINUTE;

/** How long a room that releases no-shows waits for a check-in. */
export const GRACE = 15 * MINUTE;

export const MAX_CAPACITY = 1000;
export const MAX_INVITEES = 100;
export const MAX_TITLE_LENGTH = 120;
export const MAX_USAGE_DAYS = 366;

export const EQUIPMENT = ['screen', 'video', 'whiteboard', 'phone', 'projector', 'stepFree'];
