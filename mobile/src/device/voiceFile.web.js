import { MAX_SECONDS } from '@companion/rules/media/limits';

const SAMPLE_RATE = 24_000;

function loadEncoder() {
  return import('./mp3Encoder.web');
}

export function beginRecording(recorder) {
  recorder.record();
  // Fetched while the person speaks; if that fails, sending asks again.
  loadEncoder().catch(() => {});
}

/** Mono, and cut at the limit, which a hidden tab's slowed timers may overrun. */
async function decodeSpeech(uri) {
  const bytes = await (await fetch(uri)).arrayBuffer();
  const recorded = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(bytes);
  const length = Math.min(recorded.length, MAX_SECONDS.voice * SAMPLE_RATE);
  const mixer = new OfflineAudioContext(1, length, SAMPLE_RATE);
  const source = new AudioBufferSourceNode(mixer, { buffer: recorded });
  source.connect(mixer.destination);
  source.start();
  return mixer.startRendering();
}

/** Browsers record Opus, which an iPhone cannot play, so the note is sent as MP3. */
export async function toVoiceFile(uri) {
  const [{ encodeMp3 }, speech] = await Promise.all([loadEncoder(), decodeSpeech(uri)]);
  const type = 'audio/mpeg';
  const blob = new Blob([await encodeMp3(speech)], { type });
  discardRecording(uri);
  return { uri: URL.createObjectURL(blob), name: 'voice-note.mp3', type, size: blob.size };
}

export function discardRecording(uri) {
  URL.revokeObjectURL(uri);
}
