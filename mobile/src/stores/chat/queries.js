import { matcherFor } from '@companion/rules/common/fold';
import {
  fetchMembers,
  fetchPins,
  fetchReaders,
  fetchSearchHits,
  fetchSharedMedia,
} from '../../api/chat';
import { createQuery, isCatalog } from '../createQuery';
import { conversationEvents } from './conversations';
import { trackMedia } from './seenMedia';
import { messageEvents } from './sync';
import { withQuoteFrom } from './window';

function isAbout({ conversationId }, { id }) {
  return conversationId === id;
}

function withItems(data, items) {
  const isSame =
    items.length === data.items.length && items.every((item, index) => item === data.items[index]);
  return isSame ? data : { ...data, items };
}

/** A list of messages. It is never written to disk, where a deletion could not follow it. */
function createMessageQuery({ belongs = () => true, ...options }) {
  const query = createQuery({ ...options, keep: 'memory' });

  messageEvents.on('message', (changed) => {
    if (!changed.deletedAt && !changed.editedAt && belongs(changed)) return;
    const current = (item) => (item.id === changed.id ? changed : withQuoteFrom(item, changed));
    const stays = (item) => !item.deletedAt && belongs(item);
    const concerns = ({ id, replyToId }) => id === changed.id || replyToId === changed.id;
    const entries = Object.values(query.useEntries.getState());
    if (!changed.deletedAt && !entries.some(({ data }) => data?.items.some(concerns))) return;
    query.patch((data) => withItems(data, data.items.map(current).filter(stays)));
  });
  conversationEvents.on('lost', (id) => {
    const isElsewhere = ({ conversationId }) => conversationId !== id;
    query.patch((data) => withItems(data, data.items.filter(isElsewhere)));
  });
  return query;
}

export const membersQuery = createQuery({
  name: 'chat/members',
  fetch: fetchMembers,
  refetchOn: { 'conversation.changed': isAbout, 'catalog.changed': isCatalog('directory') },
});

conversationEvents.on('lost', (lostId) => {
  membersQuery.patch((data, { id }) => (id === lostId ? undefined : data));
  membersQuery.invalidate(({ id }) => id === lostId);
});

export const readersQuery = createQuery({
  name: 'chat/readers',
  fetch: fetchReaders,
  keep: 'memory',
  refetchOn: { 'read.marker': true, 'conversation.changed': true },
});

export const pinsQuery = createMessageQuery({
  name: 'chat/pins',
  fetch: fetchPins,
  belongs: ({ pinnedAt }) => Boolean(pinnedAt),
  refetchOn: {
    'message.update': (message, params) => message.pinnedAt && isAbout(message, params),
  },
});

export const sharedMediaQuery = createMessageQuery({
  name: 'chat/media',
  async fetch(params) {
    const page = await fetchSharedMedia(params);
    trackMedia(page.items);
    return page;
  },
  refetchOn: { 'message.new': (message, params) => message.media && isAbout(message, params) },
});

export const messageSearchQuery = createMessageQuery({
  name: 'chat/search',
  fetch: (params) => (params.q ? fetchSearchHits(params) : Promise.resolve({ items: [] })),
  pauseMs: 2000,
  refetchOn: {
    'message.new': couldBeFound,
    'message.update': (message, params) => message.editedAt && couldBeFound(message, params),
  },
});

function couldBeFound({ text, media }, { q }) {
  return Boolean(q) && matcherFor(q)(`${text ?? ''} ${media?.name ?? ''}`);
}
