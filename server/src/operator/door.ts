import {randomBytes} from 'node:crypto';
import {readFile, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {PlainError} from '../lib/plainError';
import {idOfSecret} from '../lib/secrets';
import type {Services} from '../services';
import type {Settings} from '../settings';
import {runCommand, type OperatorCommand} from './command';

interface DoorAddress {
  url: string;
  secret: string;
}

interface Knock {
  name: string;
  input: unknown;
}

type Answer = {result: unknown} | {problem: string};

const addressFile = ({DATA_DIR}: Settings): string =>
  join(DATA_DIR, 'operator.json');

/**
 * Only one process can open the embedded database, so operator commands go
 * through the server: on a loopback port of their own, with a secret that only
 * the data folder's owner can read. No sign-in from the API opens it.
 */
export async function openOperatorDoor(
  services: Services,
  commands: OperatorCommand[],
): Promise<() => Promise<void>> {
  const {settings, log} = services;
  const secret = randomBytes(32).toString('hex');
  // Loaded late, since a command that only knocks has no use for it.
  const {default: Fastify} = await import('fastify');
  const door = Fastify({forceCloseConnections: 'idle'});

  door.post<{Body: Knock}>(
    '/',
    async ({headers, body}, reply): Promise<Answer> => {
      if (idOfSecret(headers.authorization ?? '') !== idOfSecret(secret))
        return reply.code(401).send();
      const command = commands.find(each => each.name === body.name);
      if (!command)
        return {
          problem: `The running server has no "${body.name}" command. Restart it.`,
        };
      try {
        return {result: await runCommand(services, command, body.input)};
      } catch (err) {
        if (!(err instanceof PlainError))
          log.error({err, command: command.name}, 'operator command failed');
        return {problem: (err as Error).message};
      }
    },
  );

  const address: DoorAddress = {
    url: await door.listen({host: '127.0.0.1', port: 0}),
    secret,
  };
  await writeFile(addressFile(settings), JSON.stringify(address), {
    mode: 0o600,
  });
  return async () => {
    await rm(addressFile(settings), {force: true});
    await door.close();
  };
}

/** Has the running server carry out a command. Null means that no server is there yet. */
export async function knock(
  settings: Settings,
  {name}: OperatorCommand,
  input: unknown,
): Promise<{result: unknown} | null> {
  const address = await readFile(addressFile(settings), 'utf8')
    .then(text => JSON.parse(text) as DoorAddress)
    .catch(() => null);
  if (!address) return null;

  const response = await fetch(address.url, {
    method: 'POST',
    headers: {
      authorization: address.secret,
      'content-type': 'application/json',
    },
    body: JSON.stringify({name, input}),
  }).catch((error: {cause?: NodeJS.ErrnoException}) => {
    if (error.cause?.code === 'ECONNREFUSED') return null;
    throw new PlainError(
      'The server stopped before it answered. Check whether the command took effect.',
    );
  });
  if (!response?.ok) return null;

  const answer = (await response.json()) as Answer;
  if ('problem' in answer) throw new PlainError(answer.problem);
  return answer;
}
