import {SECOND_MS} from '@vms/core/duration';
import Joi from 'joi';
import {CardsNotReached} from '../processor';

export interface SwitchSettings {
  url: string;
  apiKey: string;
  profileId?: string;
  timeoutMs?: number;
}

/** Routes stop waiting long before this. The call goes on, and its answer is still booked. */
const TIMEOUT_MS = 30 * SECOND_MS;
const NEVER_CONNECTED = [
  'ECONNREFUSED',
  'ENOTFOUND',
  'EAI_AGAIN',
  'UND_ERR_CONNECT_TIMEOUT',
];

const errorReply = Joi.object<{error: {code: string}}>({
  error: Joi.object({code: Joi.string().max(20).required()}).required(),
});
const LENIENT = {allowUnknown: true, presence: 'optional'} as const;

/** The switch's own message is left out, since it can hold a processor's raw page. */
export class SwitchError extends Error {
  constructor(
    readonly status: number,
    readonly code: string | undefined,
  ) {
    super(`The card switch answered ${status} ${code ?? 'with no error code'}`);
  }

  get isDuplicate(): boolean {
    return this.code === 'HE_01';
  }

  /** Any other 404 is a wrong address, and says nothing about the record. */
  get isNoSuchRecord(): boolean {
    return this.code === 'HE_02';
  }

  /** The switch read the request and will not do it. A fault or a busy lock is not that. */
  get isRefusal(): boolean {
    return (
      this.code !== undefined &&
      this.code !== 'HE_00' &&
      this.status < 500 &&
      this.status !== 429
    );
  }
}

export type SwitchCall = <Reply>(
  method: 'GET' | 'POST' | 'DELETE',
  path: string,
  reply: Joi.ObjectSchema<Reply>,
  body?: object,
) => Promise<Reply>;

export function switchClient({
  url,
  apiKey,
  timeoutMs = TIMEOUT_MS,
}: SwitchSettings): SwitchCall {
  return async (method, path, reply, body) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        'api-key': apiKey,
        ...(body && {'content-type': 'application/json'}),
      },
      body: JSON.stringify(body),
      // Following a redirect would hand the key to another host.
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    }).catch((error: Error & {cause?: NodeJS.ErrnoException}) => {
      const code = error.cause?.code ?? error.name;
      const Failure = NEVER_CONNECTED.includes(code) ? CardsNotReached : Error;
      throw new Failure(`The card switch did not answer: ${code}`);
    });
    const json: unknown = await response.json().catch(() => null);

    if (response.ok) {
      const {value, error} = reply.required().validate(json, LENIENT);
      if (!error) return value;
      throw new Error(
        `The card switch's reply is unreadable: ${error.message}`,
      );
    }
    const {value, error} = errorReply.required().validate(json, LENIENT);
    const failure = new SwitchError(
      response.status,
      error ? undefined : value.error.code,
    );
    const isBadKeyOrAddress =
      failure.code === 'IR_01' || failure.code === 'IR_02';
    throw isBadKeyOrAddress ? new CardsNotReached(failure.message) : failure;
  };
}
