import {formatMoney, parseMoney} from '@vms/core/money';
import type Joi from 'joi';
import {t} from '../i18n';

type Field<Values> = keyof Values & string;
export type FieldMessages<Values> = Partial<Record<Field<Values>, string>>;

/** Fields are named after the schema's keys, so that each error finds its field. */
export interface FormRules<Values, Body> {
  schema?: Joi.AnySchema<Body>;
  /** Typed in dollars and sent in cents. Left out when blank. */
  money?: Field<Values>[];
  /** Typed as text, such as "30,000", and sent as integers. Left out when blank. */
  numbers?: Field<Values>[];
  /** Adds, drops or reshapes fields before the schema sees them. */
  toBody?(fields: Record<keyof Values, unknown>): unknown;
  /** Replaces the stock wording for any problem that the schema finds in a field. */
  messages?: FieldMessages<Values>;
  /** Rules beyond the schema. They run once it passes. */
  check?(body: Body, values: Values): FieldMessages<Values> | undefined;
}

const WHOLE_NUMBER = /^(\d{1,15}|[1-9]\d{0,2}([, ]\d{3}){1,4})$/;

function plainMessage(
  {type, context}: Joi.ValidationErrorItem,
  isMoney: boolean,
): string {
  const bound = Number(context?.limit);
  const limit = isMoney
    ? formatMoney(bound)
    : bound.toLocaleString('en-US', {useGrouping: bound >= 10_000});
  if (String(context?.value ?? '').trim() === '') {
    if (type === 'any.only') return t('common.field_choose');
    return t(isMoney ? 'common.money_empty' : 'common.field_required');
  }
  switch (type) {
    case 'string.email':
      return t('common.field_email');
    case 'string.min':
      return t('common.field_too_short', {limit});
    case 'string.max':
      return t('common.field_too_long', {limit});
    case 'number.min':
      return t('common.field_too_small', {limit});
    case 'number.max':
      return t('common.field_too_large', {limit});
    default:
      return t('common.field_invalid');
  }
}

/** Turns what was typed into a request body, with a plain message for each field at fault. */
export function readForm<Values extends object, Body>(
  values: Values,
  rules: FormRules<Values, Body>,
): {body: Body; errors: FieldMessages<Values>} {
  const fields: Record<keyof Values, unknown> = {...values};
  const errors: FieldMessages<Values> = {};

  for (const name of rules.money ?? []) {
    const typed = parseMoney(String(values[name]));
    fields[name] = 'cents' in typed ? typed.cents : undefined;
    if ('problem' in typed && typed.problem !== 'empty')
      errors[name] = t(`common.money_${typed.problem}`);
  }
  for (const name of rules.numbers ?? []) {
    const typed = String(values[name]).normalize('NFKC').trim();
    const readable = WHOLE_NUMBER.test(typed);
    fields[name] = readable ? Number(typed.replace(/\D/g, '')) : undefined;
    if (typed && !readable) errors[name] = t('common.field_whole_number');
  }

  const draft = rules.toBody ? rules.toBody(fields) : fields;
  const checked = rules.schema?.validate(draft, {abortEarly: false});
  for (const detail of checked?.error?.details ?? []) {
    const name = (detail.path[0] ??
      detail.context?.peers?.[0]) as Field<Values>;
    // A problem with no field of its own is left for the server to refuse in words.
    if (!(name in values)) continue;
    errors[name] ??=
      rules.messages?.[name] ??
      plainMessage(detail, rules.money?.includes(name) ?? false);
  }

  const body = (checked ? checked.value : draft) as Body;
  if (Object.keys(errors).length > 0) return {body, errors};
  const broken = Object.entries(rules.check?.(body, values) ?? {}).filter(
    ([, message]) => message,
  );
  return {body, errors: Object.fromEntries(broken) as FieldMessages<Values>};
}

/** The amount in a money field so far, for a button that states it. */
export function centsIn(typed: string): number | undefined {
  const money = parseMoney(typed);
  return 'cents' in money ? money.cents : undefined;
}
