import Joi from 'joi';
import {isDay} from '../calendar';

// PostgreSQL cannot store NUL or half a surrogate pair, and terminals obey other controls.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f\ud800-\udfff]/u;
const UUID = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const INSTANT =
  /^(\d{4}-\d\d-\d\d)T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

/** A string that `read` tidies, or rejects by returning nothing. */
function stringThat(
  must: string,
  read: (value: string) => string | undefined,
): Joi.StringSchema {
  return Joi.string().custom(
    (value: string, helpers) =>
      read(value) ?? helpers.message({custom: `{{#label}} must ${must}`}),
  );
}

/** What a person types: trimmed, printable and not blank. */
export function text(maxLength: number): Joi.StringSchema {
  return stringThat('be readable text', value =>
    UNPRINTABLE.test(value) ? undefined : value.trim() || undefined,
  ).max(maxLength);
}

/** Text that may be left blank. */
export function optionalText(maxLength: number): Joi.StringSchema {
  return stringThat('be readable text', value =>
    UNPRINTABLE.test(value) ? undefined : value.trim(),
  )
    .max(maxLength)
    .allow('', null);
}

const isRecentDay = (value: string): boolean =>
  isDay(value) && value >= '1900' && value < '2200';

export const id = stringThat('be a UUID', value =>
  UUID.test(value) ? value.toLowerCase() : undefined,
);

export const day = stringThat('be a date such as 2027-01-31', value =>
  isRecentDay(value) ? value : undefined,
);

/** Any ISO 8601 time with an offset; it comes out in UTC. */
export const instant = stringThat(
  'be a time such as 2027-01-31T14:00:00Z',
  value =>
    isRecentDay(INSTANT.exec(value)?.[1] ?? '')
      ? new Date(value).toISOString()
      : undefined,
);

export const timeZone = stringThat(
  'be a time zone such as America/Chicago',
  value => {
    // PostgreSQL reads the sign of a bare offset the other way round.
    if (!/^[A-Za-z]/.test(value)) return undefined;
    try {
      return new Intl.DateTimeFormat('en-US', {
        timeZone: value,
      }).resolvedOptions().timeZone;
    } catch {
      return undefined;
    }
  },
).max(64);

export const email = text(254)
  .custom((value: string) => value.normalize('NFC').toLowerCase())
  .email({tlds: false});

export const integer = Joi.number().integer();
export const latitude = Joi.number().min(-90).max(90);
export const longitude = Joi.number().min(-180).max(180);

export function oneOf(values: readonly string[]): Joi.StringSchema {
  return Joi.string().valid(...values);
}

/** An object whose keys are all required unless marked `.optional()`. */
export function shape<Value>(keys: {
  [Key in keyof Value]-?: Joi.Schema;
}): Joi.ObjectSchema<Value> {
  const required = Object.entries<Joi.Schema>(keys).map(([key, schema]) => [
    key,
    schema.$_getFlag('presence') ? schema : schema.required(),
  ]);
  return Joi.object<Value>(Object.fromEntries(required));
}

export function listOf(item: Joi.Schema): Joi.ArraySchema {
  return Joi.array().items(item);
}

export interface ById {
  id: string;
}
export const byId = shape<ById>({id});

export interface Done {
  ok: true;
}
export const done = shape<Done>({ok: Joi.boolean().valid(true)});
export const DONE: Done = {ok: true};
