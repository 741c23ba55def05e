/** Runs `work` again and again with a pause between, and returns a function that stops it. */
export function repeat(pauseMs, log, work, { firstPauseMs = pauseMs } = {}) {
  let stopped = false;
  let failing = false;
  let running;
  let timer = setTimeout(run, firstPauseMs);

  async function run() {
    running = work().then(
      () => (failing = false),
      (error) => {
        // One line per outage, not one per attempt.
        if (!failing) log.error({ err: error }, 'background work failed');
        failing = true;
      },
    );
    await running;
    if (!stopped) timer = setTimeout(run, pauseMs);
  }

  return async function stop() {
    stopped = true;
    clearTimeout(timer);
    await running;
  };
}
