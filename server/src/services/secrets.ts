import { hash, randomBytes, randomInt } from 'node:crypto';
import { makeInviteCode } from '@attendance/core/rules';

export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

export function newSessionToken(): string {
  return randomBytes(32).toString('base64url');
}

export function newSignInCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export function newInviteCode(): string {
  return makeInviteCode((bound) => randomInt(bound));
}
