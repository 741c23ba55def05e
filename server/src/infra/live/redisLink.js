import { setTimeout } from 'node:timers/promises';
import { Redis } from 'ioredis';
import { wrongSetting } from '../config.js';
import { newId } from '../ids.js';
import { askToResync } from './resync.js';

const BEAT_MS = 1000;
const SILENT_BEATS = 5;
const ANSWER_DEADLINE_MS = 2000;
const JOIN_ATTEMPTS = 25;
const JOIN_PAUSE_MS = 200;

async function requireOneRedis(redis, channel, claim) {
  // Another server may be between taking its lock and subscribing, or reconnecting.
  for (let attempt = 0; attempt < JOIN_ATTEMPTS; attempt += 1) {
    const [, subscribers] = await redis.pubsub('NUMSUB', channel);
    if (subscribers >= (await claim.countServers())) return;
    await setTimeout(JOIN_PAUSE_MS);
  }
  throw new Error('another server of this database is not connected to this Redis');
}

/**
 * Joins this server's bus to the others'. Pub/sub keeps nothing, so each server numbers what it
 * sends, and a gap, a silent peer or a lost subscription tells this server's sockets to resync.
 */
export async function linkToRedis({ config, database, claim, bus, log }) {
  // Channels ignore Redis's database numbers, so only this keeps two companies apart.
  const prefix = `companion:${await database.identify()}:`;
  const channel = `${prefix}live`;
  const origin = newId();
  const peers = new Map();
  let sentCount = 0;
  // Silence is counted in beats, not time, so that a busy moment here is not blamed on a peer.
  let beats = 0;
  let ownEchoAt = 0;

  const redis = new Redis(config.redisUrl, {
    keyPrefix: prefix,
    lazyConnect: true,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    retryStrategy: (attempt) => Math.min(attempt * 100, BEAT_MS),
    // Requests wait on the rate limiter, so a Redis that hangs must count as one that is down.
    socketTimeout: ANSWER_DEADLINE_MS,
  });
  const subscriber = redis.duplicate({ autoResubscribe: false, keyPrefix: '' });
  let isUp = true;
  let lastError;
  for (const client of [redis, subscriber]) client.on('error', (error) => (lastError = error));

  function send(envelopes, isLast = false) {
    sentCount += envelopes.length;
    const message = JSON.stringify({ origin, sentCount, envelopes, isLast });
    // A failure shows as a gap at the other end.
    return redis.publish(channel, message).catch(() => {});
  }

  function receive(_channel, text) {
    const message = JSON.parse(text);
    if (message.origin === origin) return void (ownEchoAt = beats);
    const expected = peers.get(message.origin)?.sentCount ?? 0;
    if (message.isLast) peers.delete(message.origin);
    else peers.set(message.origin, { sentCount: message.sentCount, heardAt: beats });
    bus.deliver(message.envelopes);
    if (expected + message.envelopes.length !== message.sentCount) askToResync(bus);
  }

  function beat() {
    beats += 1;
    send([]);
    const wasUp = isUp;
    isUp = redis.status === 'ready' && subscriber.status === 'ready';
    if (isUp !== wasUp) log.warn(isUp ? 'Redis is back' : 'Redis is unreachable');

    // A subscription can die without closing, and then not even this server's own beats arrive.
    if (!isUp) ownEchoAt = beats;
    if (beats - ownEchoAt > SILENT_BEATS) subscriber.stream.destroy();
    for (const [peer, { heardAt }] of peers) {
      if (beats - heardAt <= SILENT_BEATS) continue;
      peers.delete(peer);
      askToResync(bus);
    }
  }

  function disconnect() {
    redis.disconnect();
    subscriber.disconnect();
  }

  subscriber.on('message', receive);
  try {
    await Promise.all([redis.connect(), subscriber.connect()]);
    await subscriber.subscribe(channel);
    await requireOneRedis(redis, channel, claim);
  } catch (error) {
    disconnect();
    throw wrongSetting('REDIS_URL', `cannot be used: ${(lastError ?? error).message}`);
  }
  subscriber.on('ready', () =>
    subscriber.subscribe(channel).then(
      () => askToResync(bus),
      () => {},
    ),
  );
  bus.forward(send);
  send([]);
  const timer = setInterval(beat, BEAT_MS);

  return {
    redis,
    isUp: () => isUp,
    /** Says goodbye, or the others would take this for a crash and have everyone fetch again. */
    async close() {
      clearInterval(timer);
      await send([], true);
      disconnect();
    },
  };
}
