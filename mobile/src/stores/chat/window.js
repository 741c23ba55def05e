import { quoteOf } from '@companion/rules/chat/messages';

// A thread holds two unbroken runs of a conversation, oldest first, both true as of `changeCount`:
// `latest`, its end, which is cached, and `messages`, the part on show, which may lie far back.

export const PAGE_SIZE = 50;
const MOST_ON_SHOW = 600;

function settled(thread) {
  const { messages, latest, firstSeq } = thread;
  return {
    ...thread,
    latest: latest.length > PAGE_SIZE ? latest.slice(-PAGE_SIZE) : latest,
    hasOlder: messages[0]?.seq > firstSeq,
    hasNewer: messages.at(-1)?.seq < latest.at(-1)?.seq,
  };
}

export function threadOf({ firstSeq, changeCount, latest }) {
  return settled({ firstSeq, changeCount, latest, messages: latest });
}

export function atLatest(thread) {
  return settled({ ...thread, messages: thread.latest });
}

export function holds(run, seq) {
  return run[0]?.seq <= seq && seq <= run.at(-1).seq;
}

function newerOf(held, other) {
  return !held || other?.changeNo > held.changeNo ? other : held;
}

/** Keeps a reply's quote in step with its original. */
export function withQuoteFrom(reply, original) {
  const quote = reply?.replyTo;
  if (quote?.state !== 'shown' || quote.id !== original?.id) return reply;
  const replyTo = quoteOf(original);
  const isSame = replyTo.state === quote.state && replyTo.text === quote.text;
  return isSame ? reply : { ...reply, replyTo };
}

function sameOr(run, next) {
  const isSame = next.length === run.length && next.every((item, index) => item === run[index]);
  return isSame ? run : next;
}

/** Two runs as one, or undefined if there would be a hole between them. */
function joined(run, other) {
  if (run.length === 0 || other.length === 0) return run.length > 0 ? run : other;
  if (other[0].seq > run.at(-1).seq + 1 || run[0].seq > other.at(-1).seq + 1) return undefined;
  const from = Math.min(run[0].seq, other[0].seq);
  const length = Math.max(run.at(-1).seq, other.at(-1).seq) - from + 1;
  const at = (list, index) => list[from + index - list[0].seq];
  return sameOr(
    run,
    Array.from({ length }, (_, index) => newerOf(at(run, index), at(other, index))),
  );
}

function patched(run, firstSeq, changed) {
  const grown = [...run];
  for (let seq = run.at(-1)?.seq + 1 || firstSeq; changed.has(seq); seq += 1) {
    grown.push(changed.get(seq));
  }
  const current = grown
    .map((message) => newerOf(message, changed.get(message.seq)))
    .map((message) => withQuoteFrom(message, changed.get(message.replyTo?.seq)));
  return sameOr(run, current.slice(-MOST_ON_SHOW));
}

/** Applies every change up to `changeCount`. Messages that are untouched stay the same objects. */
export function withChanges(thread, { items, changeCount }) {
  const changed = new Map(items.map((message) => [message.seq, message]));
  const latest = patched(thread.latest, thread.firstSeq, changed);
  const messages = patched(thread.messages, thread.firstSeq, changed);
  return settled({ ...thread, latest, messages, changeCount });
}

/**
 * Adds a page of history. One that does not touch what is on show replaces it only if it `jumps`.
 * A page may be older than the thread, whose count then goes back so that those changes apply again.
 */
export function withPage(thread, { items, changeCount }, { jumps = false } = {}) {
  const latest = joined(thread.latest, items) ?? thread.latest;
  const shown = joined(thread.messages, items) ?? (jumps ? items : thread.messages);
  const whole = joined(shown, latest) ?? shown;
  const grewBack = items[0]?.seq < thread.messages[0]?.seq;
  const kept = grewBack ? whole.slice(0, MOST_ON_SHOW) : whole.slice(-MOST_ON_SHOW);
  return settled({
    ...thread,
    latest,
    messages: sameOr(thread.messages, kept),
    changeCount: Math.min(thread.changeCount, changeCount),
  });
}
