import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import type {Settings} from '../settings';
import {PlainError} from './plainError';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

export interface Vault {
  /** `owner` names the row, so that sealed bytes cannot be moved to another. */
  seal(text: string, owner: string): Buffer;
  open(sealed: Buffer, owner: string): string;
}

/** On test money with no ENCRYPTION_KEY, a key is made on first use and kept in DATA_DIR. */
function loadKey({ENCRYPTION_KEY, DATA_DIR}: Settings): Buffer {
  if (ENCRYPTION_KEY) return Buffer.from(ENCRYPTION_KEY, 'hex');
  const path = join(DATA_DIR, 'encryption.key');
  if (!existsSync(path)) {
    mkdirSync(DATA_DIR, {recursive: true, mode: 0o700});
    writeFileSync(path, randomBytes(32).toString('hex'), {
      flag: 'wx',
      mode: 0o600,
      flush: true,
    });
  }
  return Buffer.from(readFileSync(path, 'utf8'), 'hex');
}

export function createVault(settings: Settings): Vault {
  let loaded: Buffer | undefined;
  const key = (): Buffer => (loaded ??= loadKey(settings));
  return {
    seal(text, owner) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(CIPHER, key(), iv).setAAD(
        Buffer.from(owner),
      );
      const body = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
      return Buffer.concat([iv, cipher.getAuthTag(), body]);
    },
    open(sealed, owner) {
      const decipher = createDecipheriv(
        CIPHER,
        key(),
        sealed.subarray(0, IV_BYTES),
      )
        .setAAD(Buffer.from(owner))
        .setAuthTag(sealed.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
      try {
        const body = decipher.update(sealed.subarray(IV_BYTES + TAG_BYTES));
        return Buffer.concat([body, decipher.final()]).toString('utf8');
      } catch {
        throw new PlainError(
          'A stored record cannot be decrypted. Set ENCRYPTION_KEY to the key that it was saved with.',
        );
      }
    },
  };
}
