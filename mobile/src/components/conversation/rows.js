import { MINUTE } from '@companion/rules/common/durations';

const RUN_GAP = 10 * MINUTE;

export const UNREAD_KEY = 'unread';

// Dates are costly, and every message is placed again whenever one arrives.
const moments = new WeakMap();

function momentOf(message) {
  if (!moments.has(message)) {
    const date = new Date(message.sentAt ?? message.queuedAt);
    moments.set(message, { time: date.getTime(), day: date.toDateString() });
  }
  return moments.get(message);
}

function deliveryOf(message, othersReadSeq) {
  if (!message.id) return message.status === 'refused' ? 'refused' : 'waiting';
  return message.seq <= othersReadSeq ? 'read' : 'sent';
}

/** The same for one's own message before and after it is sent, so that its bubble stays put. */
function keyOf(message, senderId, myId) {
  return (senderId === myId && message.clientId) || message.id;
}

function continuesRun(above, row) {
  return (
    above?.type === 'message' && above.senderId === row.senderId && row.time - above.time <= RUN_GAP
  );
}

/**
 * Lays out sent and queued messages, oldest first, as rows of the types `day`, `unread`, `system`
 * and `message`. `unread` is the range `{ after, until }` of what was new on opening, or null.
 * `edges` remembers each message that has been the oldest loaded. It goes on starting a run, since
 * losing its sender's name would shift the rows below it.
 */
export function buildRows(messages, { myId, hasOlder, othersReadSeq, unread, edges }) {
  const rows = [];
  if (hasOlder && messages.length > 0) edges.add(messages[0]);
  // Whether the first of a partial history begins its day is not known yet.
  let lastDay = hasOlder && messages.length > 0 ? momentOf(messages[0]).day : null;
  let owesDivider = Boolean(unread) && !(hasOlder && messages[0]?.seq > unread.after + 1);

  for (const message of messages) {
    const { time, day } = momentOf(message);
    const senderId = message.id ? message.senderId : myId;
    const key = keyOf(message, senderId, myId);
    const isOwn = senderId === myId;
    const isSystem = message.kind === 'system';

    if (day !== lastDay) rows.push({ type: 'day', key: `day:${key}`, time });
    lastDay = day;

    const isNew = owesDivider && message.seq > unread.after && message.seq <= unread.until;
    if (isNew && !isOwn && !isSystem && !message.deletedAt) {
      rows.push({ type: 'unread', key: UNREAD_KEY, time });
      owesDivider = false;
    }

    if (isSystem) {
      rows.push({ type: 'system', key, time, message });
      continue;
    }
    const delivery = isOwn ? deliveryOf(message, othersReadSeq) : null;
    const row = { type: 'message', key, time, message, senderId, delivery, endsRun: true };
    const above = rows.at(-1);
    row.startsRun = edges.has(message) || !continuesRun(above, row);
    if (!row.startsRun) above.endsRun = false;
    rows.push(row);
  }
  return rows;
}
