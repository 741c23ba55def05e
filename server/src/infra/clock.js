export const systemClock = { now: () => new Date() };

/** A clock that runs on from `instant`. */
export function clockStartingAt(instant) {
  const ahead = new Date(instant) - Date.now();
  return { now: () => new Date(Date.now() + ahead) };
}
