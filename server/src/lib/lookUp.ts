import type Joi from 'joi';

// Well inside the app's 15 seconds, after which it would call the whole server offline.
const TIMEOUT_MS = 5_000;

/** A source failed. The message is safe to log: it never quotes the question or the answer. */
export class SourceFailed extends Error {}

/** Asks a read-only JSON service, and holds its answer to a schema. */
export async function lookUp<Answer>(
  url: string,
  query: Record<string, string>,
  schema: Joi.AnySchema<Answer>,
): Promise<Answer> {
  const failed = (error: Error): never => {
    const {code} = (error.cause ?? {}) as NodeJS.ErrnoException;
    throw new SourceFailed(code ?? error.name);
  };
  const response = await fetch(`${url}?${new URLSearchParams(query)}`, {
    headers: {'user-agent': 'vehicle-maintenance-savings'},
    redirect: 'manual',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(failed);
  if (!response.ok) {
    await response.body?.cancel().catch(failed);
    throw new SourceFailed(`status ${response.status}`);
  }

  const body: unknown = await response.json().catch(failed);
  const {value, error} = schema.validate(body, {allowUnknown: true});
  if (error)
    throw new SourceFailed(`unusable ${error.details[0]?.context?.label}`);
  return value;
}
