import {resolve} from 'node:path';
import Joi from 'joi';
import {PlainError} from './lib/plainError';
import {defaultDataDir} from './paths';

export type Mode = 'test' | 'live';

export interface Settings {
  PORT: number;
  HOST: string;
  METRICS_PORT?: number;
  DATA_DIR: string;
  DATABASE_URL?: string;
  VMS_MODE: Mode;
  PUBLIC_URL?: string;
  /** Addresses or ranges of the proxies whose X-Forwarded-For is believed. */
  TRUSTED_PROXIES?: string;
  ENCRYPTION_KEY?: string;
  CARD_SWITCH_URL?: string;
  CARD_SWITCH_API_KEY?: string;
  CARD_SWITCH_PROFILE_ID?: string;
  SMTP_URL?: string;
  MAIL_FROM?: string;
  WEATHER_URL?: string;
  GEOCODER_URL?: string;
  LOG_LEVEL: 'debug' | 'info' | 'warn' | 'error' | 'silent';
}

const url = (...scheme: string[]): Joi.StringSchema =>
  Joi.string().uri({scheme}).replace(/\/+$/, '');
const webUrl = url('http', 'https');

const neededWhenLive = (schema: Joi.Schema): Joi.Schema =>
  schema.when('VMS_MODE', {is: 'live', then: Joi.required()});

const addressRange = Joi.string().ip();

const settingsSchema = Joi.object<Settings>({
  VMS_MODE: Joi.string().valid('test', 'live').default('test'),
  PORT: Joi.number().port().default(3000),
  HOST: Joi.string().hostname().default('127.0.0.1'),
  METRICS_PORT: Joi.number().port(),
  DATA_DIR: Joi.string().default(defaultDataDir),
  DATABASE_URL: neededWhenLive(
    Joi.string().pattern(/^postgres(ql)?:\/\//, 'postgres:// address'),
  ),
  PUBLIC_URL: Joi.when('VMS_MODE', {
    is: 'live',
    then: url('https').required(),
    otherwise: webUrl,
  }),
  // HTTPS needs a proxy. Unless it is trusted, all clients share one sign-in limit.
  TRUSTED_PROXIES: neededWhenLive(
    Joi.string().custom((list: string, helpers) =>
      list.split(',').some(range => addressRange.validate(range.trim()).error)
        ? helpers.message({
            custom:
              '{{#label}} must list IP addresses or ranges, with commas between',
          })
        : list,
    ),
  ),
  ENCRYPTION_KEY: neededWhenLive(
    Joi.string().pattern(/^[0-9a-f]{64}$/i, '64-digit hexadecimal key'),
  ),
  CARD_SWITCH_URL: neededWhenLive(webUrl),
  CARD_SWITCH_API_KEY: Joi.string().when('CARD_SWITCH_URL', {
    is: Joi.exist(),
    then: Joi.required(),
  }),
  CARD_SWITCH_PROFILE_ID: Joi.string(),
  SMTP_URL: neededWhenLive(url('smtp', 'smtps')),
  MAIL_FROM: neededWhenLive(Joi.string().email({tlds: false})),
  WEATHER_URL: webUrl,
  GEOCODER_URL: webUrl,
  LOG_LEVEL: Joi.string()
    .valid('debug', 'info', 'warn', 'error', 'silent')
    .default('info'),
});

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const {value, error} = settingsSchema.validate(Object.fromEntries(given), {
    stripUnknown: true,
    abortEarly: false,
    errors: {wrap: {label: false}},
    // The stock pattern message quotes the value, which may be a secret.
    messages: {'string.pattern.name': '{{#label}} must be a {{#name}}'},
  });
  if (error) throw new PlainError(`Bad setting: ${error.message}.`);
  return {...value, DATA_DIR: resolve(value.DATA_DIR)};
}
