import closeWithGrace from 'close-with-grace';
import {DatabaseUnavailable} from '../database/pool';
import type {RunningServer} from '../serve';
import {PlainError} from './plainError';

const SHUTDOWN_WAIT_MS = 20_000;

export function stopOnSignal(server: RunningServer): void {
  let stopping: Promise<void> | undefined;
  closeWithGrace(
    // Ctrl-C arrives twice under npm: from the terminal, and passed on by npm.
    {delay: SHUTDOWN_WAIT_MS, onSecondSignal: () => undefined},
    async ({err}: {err?: Error}) => {
      if (err)
        server.services.log.fatal({err}, 'stopping after an uncaught error');
      await (stopping ??= server.stop());
    },
  );
}

/** Ends a command that failed: one line for what the operator can fix, a stack for our own faults. */
export function reportFailure(error: unknown): void {
  if (error instanceof PlainError) console.error(error.message);
  else if (error instanceof DatabaseUnavailable)
    console.error(`Cannot reach the database: ${error.message}`);
  else console.error(error);
  process.exitCode = 1;
}
