import {setTimeout as pause} from 'node:timers/promises';
import {buildServices} from '../build';
import {systemClock} from '../clock';
import {FolderLocked} from '../database/folderLock';
import {openPool} from '../database/open';
import {createLog} from '../log';
import type {Settings} from '../settings';
import {runCommand, type OperatorCommand} from './command';
import {knock} from './door';

const LOCK_RETRY_MS = 250;
const LOCK_RETRIES = 120;

async function runHere(
  settings: Settings,
  command: OperatorCommand,
  input: unknown,
): Promise<unknown> {
  const log = createLog(settings.LOG_LEVEL);
  const pool = await openPool(settings, log);
  try {
    return await runCommand(
      await buildServices({settings, clock: systemClock, log, pool}),
      command,
      input,
    );
  } finally {
    await pool.end();
  }
}

/** Runs a command on the database, or in the server that has the embedded one open. */
export async function dispatch(
  settings: Settings,
  command: OperatorCommand,
  input: unknown,
): Promise<unknown> {
  for (let tries = 0; ; tries += 1) {
    try {
      return await runHere(settings, command, input);
    } catch (error) {
      if (!(error instanceof FolderLocked) || tries === LOCK_RETRIES)
        throw error;
      const answer = await knock(settings, command, input);
      if (answer) return answer.result;
      // The folder's holder is a server that is still starting, or another command.
      await pause(LOCK_RETRY_MS);
    }
  }
}
