import uuid from 'react-native-uuid';

/** For records and idempotency keys. It is unique but guessable, so never a secret. */
export function newId(): string {
  return uuid.v4();
}
