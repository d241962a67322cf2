import { hash } from 'node:crypto';
import { customAlphabet, nanoid } from 'nanoid';

// No 0, O, 1, I or L, which people misread. Each character carries just under 5 bits.
const readable = customAlphabet('23456789ABCDEFGHJKMNPQRSTUVWXYZ');

export function newId(): string {
  return nanoid(16);
}

export function newSessionToken(): string {
  return nanoid(43);
}

export function newCode(length: number): string {
  return readable(length);
}

export function newInviteCode(): string {
  return newCode(16);
}

export function inGroupsOfFour(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$&-');
}

/** Secrets here are long and random, so a fast hash is enough to keep them out of the database. */
export function digest(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

/** The same for a code however it was typed: any case, with or without spaces and dashes. */
export function tidyCode(typed: string): string {
  return typed.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

export function codeDigest(typed: string): string {
  return digest(tidyCode(typed));
}
