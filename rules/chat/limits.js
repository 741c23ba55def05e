import { MINUTE, SECOND } from '../common/durations.js';

export const MAX_TEXT_LENGTH = 4000;
export const EDIT_WINDOW = 15 * MINUTE;
export const MAX_FORWARD_TARGETS = 5;
export const MAX_FORWARDED_MESSAGES = 50;
export const MAX_GROUP_SIZE = 500;
export const MAX_GROUP_NAME_LENGTH = 120;
export const MAX_PINS = 50;
export const MAX_KINDS_OF_REACTION = 50;
export const QUICK_REACTIONS = ['👍', '❤️', '😂', '😮', '😢', '🔥'];
export const TYPING_REPEAT = 3 * SECOND;
export const MUTE_CHOICES = ['eightHours', 'week', 'always'];
export const MUTED_FOR_EVER = '9999-12-31T00:00:00.000Z';
