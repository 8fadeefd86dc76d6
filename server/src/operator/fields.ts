import {integer} from '@vms/core/api/fields';
import {parseMoney} from '@vms/core/money';
import Joi from 'joi';

/** Dollars as typed. It comes out as cents. */
export const dollars = Joi.string().custom((typed: string, helpers) => {
  const money = parseMoney(typed);
  return 'cents' in money && money.cents > 0
    ? money.cents
    : helpers.message({custom: '{{#label}} must be dollars, such as 19.99'});
});

export const LIMIT_USAGE = {'--limit <count>': 'how many to show (default 50)'};
export const limit = integer.min(1).max(100_000).default(50).optional();
