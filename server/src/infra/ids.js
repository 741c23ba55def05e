import { createHash, randomBytes } from 'node:crypto';
import { v7 } from 'uuid';

/** Ids sort by creation, which keeps indexes compact and serves as a paging cursor. */
export function newId() {
  return v7();
}

export function newSecret() {
  return randomBytes(32).toString('base64url');
}

export function digest(text) {
  return createHash('sha256').update(text).digest('base64url');
}
