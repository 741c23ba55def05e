import fc from 'fast-check';
import { expect, test } from 'vitest';
import { WAVEFORM_BARS } from './limits.js';
import { loudnessOf, toWaveform } from './waveform.js';

test('any readings make a full set of bars that the server accepts', () => {
  const readings = fc.array(fc.option(fc.integer({ min: -160, max: 5 }), { nil: undefined }), {
    maxLength: 3000,
    size: 'large',
  });
  const property = fc.property(readings, (decibels) => {
    const bars = toWaveform(decibels.map((reading) => loudnessOf(reading)));
    expect(bars).toHaveLength(WAVEFORM_BARS);
    expect(bars.every((bar) => Number.isInteger(bar) && bar >= 0 && bar <= 100)).toBe(true);
  });
  fc.assert(property, { seed: 7 });
});

test('a quiet speaker’s pause still shows', () => {
  const bars = toWaveform([0.2, 0]);
  expect([bars[0], bars.at(-1)]).toEqual([100, 0]);
});
