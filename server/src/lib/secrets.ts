import {hash} from 'node:crypto';

/**
 * The stored form of a random secret: 128 bits of its SHA-256, spelled as a
 * UUID so that it can be the row's primary key.
 */
export function idOfSecret(secret: string): string {
  const hex = hash('sha256', secret, 'hex');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20, 32)}`;
}
