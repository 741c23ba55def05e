/** A door code is the room's web address, so that any phone's camera can open it too. */
export function doorCodeOf(serverUrl, roomId) {
  return `${serverUrl}/app/rooms/door/${roomId}`;
}

/** The room that a scanned text names, if it is a door code. Its address is never opened. */
export function roomIdIn(code) {
  return /\/app\/rooms\/door\/([\w-]{1,64})$/.exec(code.trim())?.[1];
}
