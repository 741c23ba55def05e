import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

/** Plays from `position` once loaded. `onStatus` hears expo-audio's status. */
export function openVoicePlayer(source, { position, rate, onStatus }) {
  const player = createAudioPlayer(source, { updateInterval: 100 });
  const setRate = (speed) => player.setPlaybackRate(speed, 'high');
  let hasBegun = false;
  let isClosed = false;

  async function begin() {
    hasBegun = true;
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    if (position > 0 && !isClosed) await player.seekTo(position);
    if (isClosed) return;
    setRate(rate);
    player.play();
  }

  const listening = player.addListener('playbackStatusUpdate', (status) => {
    if (hasBegun || status.error) onStatus(status);
    else if (status.isLoaded) begin().catch((error) => onStatus({ error }));
  });

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: (seconds) => player.seekTo(seconds),
    setRate,
    close() {
      isClosed = true;
      listening.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}
