import {writeFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import type {Readable} from 'node:stream';
import {PlainError} from '../lib/plainError';

/** npm runs scripts in the project's folder, and notes where it was called from. */
export function typedPath(typed: string): string {
  return resolve(process.env.INIT_CWD ?? '.', typed);
}

/** Saves what a command made, for its owner's eyes only. Returns the full path. */
export async function saveFile(
  out: string,
  content: string | Readable,
): Promise<string> {
  const path = typedPath(out);
  await writeFile(path, content, {mode: 0o600}).catch((error: Error) => {
    throw new PlainError(`Cannot save the file: ${error.message}`);
  });
  return path;
}
