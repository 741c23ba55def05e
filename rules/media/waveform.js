import { WAVEFORM_BARS } from './limits.js';

const SILENCE_DECIBELS = -55;

/** A microphone's reading, in decibels below full scale, as a loudness from 0 to 1. */
export function loudnessOf(decibels = SILENCE_DECIBELS) {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

/** Any number of loudnesses as a fixed number of bars from 0 to 100, the loudest being 100. */
export function toWaveform(levels) {
  const perBar = levels.length / WAVEFORM_BARS;
  const bars = Array.from({ length: WAVEFORM_BARS }, (_, bar) => {
    const span = levels.slice(Math.floor(bar * perBar), Math.ceil((bar + 1) * perBar));
    return span.reduce((sum, level) => sum + level, 0) / (span.length || 1);
  });
  const loudest = Math.max(...bars) || 1;
  return bars.map((bar) => Math.round((bar / loudest) * 100));
}
