// expo-audio's web player hides the promise of `play`, whose every interruption is then uncaught.
export function openVoicePlayer({ uri }, { position, rate, onStatus }) {
  const audio = Object.assign(new Audio(uri), { currentTime: position, playbackRate: rate });
  const listening = new AbortController();

  function report() {
    const { currentTime, paused, ended, error } = audio;
    onStatus({ currentTime, playing: !paused, didJustFinish: ended, error });
  }
  for (const event of ['playing', 'pause', 'timeupdate', 'ended', 'error']) {
    audio.addEventListener(event, report, { signal: listening.signal });
  }

  const play = () => audio.play().catch(() => listening.signal.aborted || report());
  play();

  return {
    play,
    pause: () => audio.pause(),
    seekTo: (seconds) => (audio.currentTime = seconds),
    setRate: (speed) => (audio.playbackRate = speed),
    close() {
      listening.abort();
      audio.removeAttribute('src');
      audio.load();
    },
  };
}
