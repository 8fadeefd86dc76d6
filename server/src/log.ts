import {pino, type DestinationStream, type Logger} from 'pino';
import type {Settings} from './settings';

export type Log = Logger;

export function createLog(
  level: Settings['LOG_LEVEL'],
  destination: DestinationStream = process.stderr,
): Log {
  return pino(
    {
      level,
      serializers: {
        // A database error's other fields quote rows and parameters.
        err: ({message, code, stack}: NodeJS.ErrnoException) => ({
          message,
          code,
          stack,
        }),
      },
    },
    destination,
  );
}
