import { create } from 'zustand';
import { openVoicePlayer } from '../device/voicePlayer';
import { t } from '../i18n/translate';
import { playableSource, useViewer } from './media';
import { showToast } from './overlays';

const RATES = [1, 1.5, 2];
const SILENT = { id: null, position: 0, isPlaying: false };

/** The one voice note that is playing or paused. The chosen speed carries on to the next. */
export const useVoicePlayback = create(() => ({ ...SILENT, rate: 1 }));

let player = null;
let openings = 0;

export function stopVoice() {
  openings += 1;
  player?.close();
  player = null;
  useVoicePlayback.setState(SILENT);
}

export function stopVoiceOf(messageId) {
  if (useVoicePlayback.getState().id === messageId) stopVoice();
}

function fail() {
  stopVoice();
  showToast(t('media.errors.voicePlayback'));
}

function follow({ error, didJustFinish, currentTime, playing, isBuffering }) {
  if (error) fail();
  else if (didJustFinish) stopVoice();
  else
    useVoicePlayback.setState({
      position: currentTime,
      isPlaying: Boolean(playing || isBuffering),
    });
}

/** `id` is the message's, since forwarded copies share a file. */
async function playVoice(id, file, position = 0) {
  stopVoice();
  const opening = openings;
  useVoicePlayback.setState({ id, position, isPlaying: true });
  try {
    const source = await playableSource(file);
    if (opening !== openings) return;
    player = openVoicePlayer(source, { ...useVoicePlayback.getState(), onStatus: follow });
  } catch {
    if (opening === openings) fail();
  }
}

export function toggleVoice(id, file) {
  const { id: current, isPlaying } = useVoicePlayback.getState();
  if (current !== id) return playVoice(id, file);
  if (!player) return stopVoice();
  useVoicePlayback.setState({ isPlaying: !isPlaying });
  return isPlaying ? player.pause() : player.play();
}

export function seekVoice(id, file, position) {
  if (useVoicePlayback.getState().id !== id || !player) return playVoice(id, file, position);
  useVoicePlayback.setState({ position });
  return player.seekTo(position);
}

export function cycleVoiceRate() {
  const rate = RATES[(RATES.indexOf(useVoicePlayback.getState().rate) + 1) % RATES.length];
  useVoicePlayback.setState({ rate });
  player?.setRate(rate);
}

useViewer.subscribe(({ items, index }) => items[index]?.media.kind === 'video' && stopVoice());
