import type {FastifyInstance} from 'fastify';
import {PlainError} from '../lib/plainError';

const SWEEP_IDLE_EVERY_MS = 50;

/** Returns the address. `setting` names what to change when the port is taken. */
export async function listen(
  http: FastifyInstance,
  host: string,
  port: number,
  setting: string,
): Promise<string> {
  try {
    return await http.listen({host, port});
  } catch (error) {
    const {code, message} = error as NodeJS.ErrnoException;
    throw new PlainError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set ${setting}.`
        : `Cannot listen on ${host}:${port}: ${message}`,
    );
  }
}

/** Stops listening and waits for the requests under way. */
export async function drain(http: FastifyInstance): Promise<void> {
  // A kept-alive connection that was busy when closing began would otherwise stay open.
  const sweep = setInterval(
    () => http.server.closeIdleConnections(),
    SWEEP_IDLE_EVERY_MS,
  );
  await http.close();
  clearInterval(sweep);
}
