import { createHash, randomBytes, randomInt } from 'node:crypto';
import { AUTH_CODE_LENGTH } from '@traccia/domain/accounts';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateAuthCode(): string {
  return String(randomInt(10 ** AUTH_CODE_LENGTH)).padStart(AUTH_CODE_LENGTH, '0');
}

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

/** Salted with the id of the code's row. */
export function hashAuthCode(id: string, code: string): string {
  return hashSecret(`${id}:${code}`);
}
