import { randomUUID } from 'node:crypto';
import { storeSends } from '../src/domain/chat/send.js';

const SENDS_AT_ONCE = 2000;

export function startGroup(owner, others, name = 'Launch') {
  return owner.post('/conversations', { type: 'group', name, memberIds: others.map(idOf) });
}

export function startDirect(person, other) {
  return person.post('/conversations', { type: 'direct', memberIds: [other.id] });
}

export function say(person, chat, text, extras) {
  const body = { clientId: randomUUID(), kind: 'text', text, ...extras };
  return person.post(`/conversations/${chat.id}/messages`, body);
}

/** Sends `Message 1`, `Message 2` and so on, in order. */
export async function sayMany(person, chat, count, from = 1) {
  const messages = [];
  for (let number = from; number < from + count; number += 1) {
    messages.push(await say(person, chat, `Message ${number}`));
  }
  return messages;
}

/** Stores `count` messages quickly and in order, each from `describe(number)` as `{ sender, text }`. */
export async function writeHistory(company, chat, count, describe) {
  for (let done = 0; done < count; done += SENDS_AT_ONCE) {
    const sends = numbers(done + 1, Math.min(done + SENDS_AT_ONCE, count)).map((number) => ({
      conversationId: chat.id,
      clientId: randomUUID(),
      kind: 'text',
      ...describe(number),
    }));
    await company.transact((tx) => storeSends(tx, sends));
  }
}

export async function historyOf(person, chat, query = 'limit=200') {
  return (await person.get(`/conversations/${chat.id}/messages?${query}`)).items;
}

export function chatAsSeenBy(person, chat) {
  return person.get(`/conversations/${chat.id}`);
}

export async function searchAs(person, query, rest = '') {
  return (await person.get(`/messages?q=${encodeURIComponent(query)}${rest}`)).items.map(textOf);
}

export function idOf({ id }) {
  return id;
}

export function textOf({ text }) {
  return text;
}

export function seqOf({ seq }) {
  return seq;
}

export function numbers(from, to) {
  return Array.from({ length: to - from + 1 }, (_, index) => from + index);
}
