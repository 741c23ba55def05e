import { HOUR } from '@companion/rules/common/durations';
import { eraseUnusedFiles } from './erase.js';

export const jobs = [{ name: 'media.eraseUnused', everyMs: HOUR, run: eraseUnusedFiles }];
