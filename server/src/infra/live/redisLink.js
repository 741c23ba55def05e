import { Redis } from 'ioredis';
import { wrongSetting } from '../config.js';
import { newId } from '../ids.js';
import { toEveryone } from './audience.js';

const CHANNEL = 'companion:live';
const BEAT_MS = 1000;
const SILENCE_MS = 5000;

/**
 * Joins this server's bus to the others'. Pub/sub keeps nothing, so each server numbers what it
 * sends, and a gap, a silent peer or a lost subscription tells this server's sockets to resync.
 */
export async function linkToRedis(url, { bus, log }) {
  const origin = newId();
  const peers = new Map();
  let sentCount = 0;

  const redis = new Redis(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
  });
  const subscriber = redis.duplicate({ autoResubscribe: false });
  for (const client of [redis, subscriber]) {
    client.on('error', (error) => log.debug({ err: error }, 'Redis is unreachable'));
  }

  function resync() {
    bus.deliver([{ audience: toEveryone, event: { type: 'resync', data: {} } }]);
  }

  function send(envelopes) {
    sentCount += envelopes.length;
    // A failure shows as a gap at the other end.
    redis.publish(CHANNEL, JSON.stringify({ origin, sentCount, envelopes })).catch(() => {});
  }

  function receive(_channel, text) {
    const message = JSON.parse(text);
    if (message.origin === origin) return;
    const expected = peers.get(message.origin)?.sentCount ?? 0;
    peers.set(message.origin, { sentCount: message.sentCount, heardAt: performance.now() });
    bus.deliver(message.envelopes);
    if (expected + message.envelopes.length !== message.sentCount) resync();
  }

  function beat() {
    send([]);
    for (const [peer, { heardAt }] of peers) {
      if (performance.now() - heardAt < SILENCE_MS) continue;
      peers.delete(peer);
      resync();
    }
  }

  function disconnect() {
    redis.disconnect();
    subscriber.disconnect();
  }

  try {
    await Promise.all([redis.connect(), subscriber.connect()]);
    await subscriber.subscribe(CHANNEL);
  } catch (error) {
    disconnect();
    throw wrongSetting('REDIS_URL', `cannot be used: ${error.message}`);
  }
  subscriber.on('message', receive);
  subscriber.on('ready', () => {
    log.warn('Redis is back after an outage');
    subscriber.subscribe(CHANNEL).then(resync, () => {});
  });
  bus.forward(send);
  send([]);
  const timer = setInterval(beat, BEAT_MS);

  return {
    redis,
    close() {
      clearInterval(timer);
      disconnect();
    },
  };
}
