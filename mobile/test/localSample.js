import { statSync } from 'node:fs';
import { basename } from 'node:path';
import { samplePath } from '../../server/test/media.js';

const DETAILS = {
  photo: { kind: 'image', type: 'image/jpeg', width: 640, height: 480 },
  video: {
    kind: 'video',
    type: 'video/mp4',
    width: 160,
    height: 90,
    durationSec: 3,
    posterUri: samplePath('photo'),
  },
  voice: { kind: 'voice', type: 'audio/mp4', durationSec: 2, waveform: [10, 80, 40] },
  document: { kind: 'document', type: 'application/pdf' },
};

/** A sample as a picker or the recorder would give it. */
export function localSample(sample) {
  const uri = samplePath(sample);
  return { ...DETAILS[sample], name: basename(uri), size: statSync(uri).size, uri };
}
