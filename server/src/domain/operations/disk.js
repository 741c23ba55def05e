import { statfs } from 'node:fs/promises';
import { DAY } from '@companion/rules/common/durations';
import { createContext } from '../../infra/context.js';
import { claimRun } from '../../infra/jobs.js';
import { notify } from '../notifications/notify.js';
import { holdersOf } from '../people/accounts.js';

export async function freeDiskBytes({ config }) {
  if (config.inMemory) return Infinity;
  const { bavail, bsize } = await statfs(config.dataDir);
  return bavail * bsize;
}

async function alertAdmins(tx, freeMb) {
  if (!(await claimRun(tx, 'operations.lowDisk', DAY))) return;
  await notify(tx, await holdersOf(tx, 'admin'), {
    module: 'server',
    title: 'The server is running out of disk space',
    body: `${freeMb} MB is left. When it is full, nothing new can be saved. Tell whoever runs it.`,
  });
}

/** Returns a check that logs when the disk runs low, and tells the admins once a day. */
export function createDiskWatch(services) {
  let wasLow = false;
  return async function check() {
    const free = await freeDiskBytes(services);
    const freeMb = Math.floor(free / 2 ** 20);
    const isLow = free < services.config.lowDiskBytes;
    if (isLow && !wasLow) services.log.warn({ freeMb }, 'disk space is low');
    wasLow = isLow;
    if (isLow) await createContext(services).transact((tx) => alertAdmins(tx, freeMb));
  };
}
