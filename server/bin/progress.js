import { conflict } from '../src/infra/refusal.js';

/**
 * Returns `progress(label, total)`, which returns `advance(count)`. A terminal gets a line that
 * updates, and a log a line per tenth. After Ctrl-C `advance` throws, so that the work is undone.
 */
export function showProgress() {
  const { isTTY } = process.stderr;
  const steps = isTTY ? 100 : 10;
  let isInterrupted = false;
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => (isInterrupted = true));

  return (label, total) => {
    let done = 0;
    let shown = 0;
    return function advance(count) {
      if (isInterrupted) throw conflict('interrupted', 'Interrupted. Nothing was changed.');
      done += count;
      const step = Math.floor((done / total) * steps);
      if (step === shown) return;
      shown = step;
      const line = `${label}: ${done} of ${total} (${Math.floor((done / total) * 100)}%)`;
      process.stderr.write(isTTY && done < total ? `${line}\r` : `${line}\n`);
    };
  };
}
