const OUT_OF_SIGHT_MS = 3000;

/** A camera reports a code many times a second. This passes it once each time it is held up. */
export function createReadLatch() {
  const lastSeen = new Map();
  return function isNewRead(text, now = performance.now()) {
    for (const [other, at] of lastSeen) if (now - at >= OUT_OF_SIGHT_MS) lastSeen.delete(other);
    const isNew = !lastSeen.has(text);
    lastSeen.set(text, now);
    return isNew;
  };
}
