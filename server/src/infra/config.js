import { resolve } from 'node:path';
import { APP_SCHEME, RETURN_PATH } from '@companion/rules/auth/protocol';
import { SECOND } from '@companion/rules/common/durations';
import { z } from 'zod';
import { invalid } from './refusal.js';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '[::1]'];
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

function count(min, max) {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

function address(protocol, example) {
  return z.url({ protocol, error: `must be an address such as ${example}`, abort: true });
}

const environment = z.object({
  PORT: count(1, 65535).default(8080),
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a host name')
    .default('127.0.0.1'),
  PUBLIC_URL: address(/^https?$/, 'https://companion.example.com')
    .refine((url) => new URL(url).href === `${new URL(url).origin}/`, 'must have no path')
    .optional(),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user@host/database')
    .optional(),
  REDIS_URL: address(/^rediss?$/, 'redis://host:6379').optional(),
  OIDC_ISSUER: address(/^https?$/, 'https://login.example.com')
    .refine((url) => url.startsWith('https:') || isLoopback(url), 'must use https')
    .optional(),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_CLIENT_SECRET: z.string().optional(),
  OIDC_SUBJECT_CLAIM: z.string().default('sub'),
  OIDC_TRUST_EMAIL: z.stringbool('must be true or false').default(false),
  APP_RETURN_URLS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine((urls) => urls.every((url) => URL.canParse(url)), 'must list whole addresses')
    .optional(),
  RATE_LIMIT_PER_MINUTE: count(1, 1e9).default(1200),
  METRICS_TOKEN: z.string().regex(/^\S+$/, 'must have no spaces').optional(),
  LOW_DISK_MB: count(0, 1e9).default(2048),
  SHUTDOWN_DELAY_SECONDS: count(0, 300).default(0),
  DRAIN_SECONDS: count(1, 3600).default(5),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

function isLoopback(url) {
  return LOOPBACK_HOSTS.includes(new URL(url).hostname);
}

export function wrongSetting(name, problem) {
  return invalid('wrong_setting', `${name} ${problem}`);
}

function ownUrl({ HOST, PORT }) {
  const host = ['0.0.0.0', '::'].includes(HOST) ? '127.0.0.1' : HOST;
  return `http://${host.includes(':') ? `[${host}]` : host}:${PORT}`;
}

function defaultReturnUrls(publicUrl) {
  const { protocol, port } = new URL(publicUrl);
  const origins = isLoopback(publicUrl)
    ? LOOPBACK_HOSTS.map((host) => new URL(`${protocol}//${host}:${port}`).origin)
    : [publicUrl];
  return [
    ...origins.map((origin) => `${origin}/app/${RETURN_PATH}`),
    `${APP_SCHEME}://${RETURN_PATH}`,
  ];
}

function readLogin(env) {
  if (!env.OIDC_ISSUER && !env.OIDC_CLIENT_ID) return null;
  if (!env.OIDC_ISSUER) throw wrongSetting('OIDC_ISSUER', 'is required with OIDC_CLIENT_ID');
  if (!env.OIDC_CLIENT_ID) throw wrongSetting('OIDC_CLIENT_ID', 'is required with OIDC_ISSUER');
  return {
    issuer: env.OIDC_ISSUER,
    clientId: env.OIDC_CLIENT_ID,
    clientSecret: env.OIDC_CLIENT_SECRET,
    subjectClaim: env.OIDC_SUBJECT_CLAIM,
    trustEmail: env.OIDC_TRUST_EMAIL,
  };
}

/** Checks every setting, and names the first that is wrong. An empty variable counts as unset. */
export function readConfig(variables) {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== ''));
  const { data: env, error } = environment.safeParse(given);
  if (error) throw wrongSetting(error.issues[0].path[0], error.issues[0].message);

  const publicUrl = new URL(env.PUBLIC_URL ?? ownUrl(env)).origin;
  return {
    port: env.PORT,
    host: env.HOST,
    publicUrl,
    dataDir: resolve(env.DATA_DIR),
    inMemory: false,
    databaseUrl: env.DATABASE_URL,
    redisUrl: env.REDIS_URL,
    login: readLogin(env),
    returnUrls: env.APP_RETURN_URLS ?? defaultReturnUrls(publicUrl),
    rateLimitPerMinute: env.RATE_LIMIT_PER_MINUTE,
    metricsToken: env.METRICS_TOKEN,
    lowDiskBytes: env.LOW_DISK_MB * 2 ** 20,
    shutdownDelayMs: env.SHUTDOWN_DELAY_SECONDS * SECOND,
    drainMs: env.DRAIN_SECONDS * SECOND,
    logLevel: env.LOG_LEVEL,
  };
}
