import {closeSync, mkdirSync, openSync} from 'node:fs';
import {join} from 'node:path';
import locks from 'fs-native-extensions';
import {PlainError} from '../lib/plainError';

export class FolderLocked extends PlainError {}

/**
 * Two processes on one embedded database corrupt it with no error. The
 * operating system drops this lock however the process ends.
 */
export function lockFolder(folder: string): () => void {
  let descriptor: number;
  try {
    mkdirSync(folder, {recursive: true, mode: 0o700});
    descriptor = openSync(join(folder, 'lock'), 'a');
  } catch (error) {
    throw new PlainError(
      `Cannot use the data folder ${folder}: ${(error as Error).message}`,
    );
  }
  if (!locks.tryLock(descriptor)) {
    closeSync(descriptor);
    throw new FolderLocked(
      `The data folder ${folder} is in use by another process. Stop it, or set DATA_DIR.`,
    );
  }
  return () => closeSync(descriptor);
}
