import { MAX_SECONDS } from '@companion/rules/media/limits';
import { loudnessOf, toWaveform } from '@companion/rules/media/waveform';
import { createStore } from 'zustand';
import { isForeground } from '../device/lifecycle';
import { platformName } from '../device/platform';
import { discardRecording, toVoiceFile } from '../device/voiceFile';
import { t } from '../i18n/translate';
import { showToast } from './overlays';
import { stopVoice } from './voicePlayback';

const READ_EVERY_MS = 100;
const SHORTEST_SECONDS = 0.5;
const IDLE = { phase: 'idle', isLocked: false, seconds: 0, levels: [] };

/**
 * One composer's recording. `phase` goes from `idle` through `starting` to `recording`, and from
 * there to `stopped`, where it is kept, or to `sending`. It is locked once no finger holds it.
 */
export function createVoiceRecording(microphone, onRecorded) {
  const store = createStore(() => ({ ...IDLE, isDenied: false }));
  const { getState, setState } = store;
  let timer;
  let starting;
  let stopping;

  function halt() {
    clearInterval(timer);
    stopping ??= microphone.stop();
    return stopping;
  }

  function fail({ permission }) {
    setState({ ...IDLE, isDenied: Boolean(permission) });
    if (!permission) showToast(t('media.errors.recording'));
  }

  function stop() {
    setState({ phase: 'stopped', isLocked: true });
    halt().catch(fail);
  }

  function read() {
    const { isRecording, durationMillis, metering } = microphone.read();
    const { seconds, levels } = getState();
    const reached = Math.max(seconds, durationMillis / 1000);
    const isAtLimit = reached >= MAX_SECONDS.voice - READ_EVERY_MS / 1000;
    setState({
      seconds: isAtLimit ? MAX_SECONDS.voice : reached,
      levels: [...levels, loudnessOf(metering)],
    });
    // A call, or leaving the app, ends a phone's recording; what was said so far is kept.
    if (isAtLimit || !isRecording || (platformName !== 'web' && !isForeground())) stop();
  }

  async function begin() {
    await stopping?.catch(() => {});
    stopping = undefined;
    await microphone.start();
    timer = setInterval(read, READ_EVERY_MS);
    setState({ phase: 'recording' });
  }

  function start({ isLocked }) {
    stopVoice();
    setState({ ...IDLE, phase: 'starting', isLocked });
    starting = begin().catch(fail);
  }

  async function discard() {
    await starting;
    if (['idle', 'sending'].includes(getState().phase)) return;
    setState(IDLE);
    // Android throws when a recording is stopped before it holds any sound.
    await halt()
      .then(discardRecording)
      .catch(() => {});
  }

  async function send() {
    const { phase, seconds, levels } = getState();
    if (!['recording', 'stopped'].includes(phase)) return;
    if (seconds < SHORTEST_SECONDS) {
      showToast(t('media.errors.tooShort'));
      await discard();
      return;
    }
    setState({ phase: 'sending', isLocked: true });
    try {
      const file = await toVoiceFile(await halt());
      const durationSec = Math.max(1, Math.round(seconds));
      setState(IDLE);
      onRecorded({ ...file, kind: 'voice', durationSec, waveform: toWaveform(levels) });
    } catch {
      setState({ phase: 'stopped' });
      showToast(t('media.errors.recording'));
    }
  }

  return {
    store,
    start,
    stop,
    send,
    discard,
    lock: () => getState().phase !== 'idle' && setState({ isLocked: true }),
    dismissDenial: () => setState({ isDenied: false }),
  };
}
