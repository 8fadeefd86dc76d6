import type Joi from 'joi';
import {commonRefusals, refusalKinds} from '../api/refusals';
import type {Reading} from './records';

export const garageRefusals = refusalKinds({
  odometer_too_low: {
    status: 422,
    message: 'That is below an earlier reading.',
  },
  odometer_too_high: {status: 422, message: 'That is above a later reading.'},
  jump_unconfirmed: {
    status: 422,
    message: 'That is a large jump. Send it again with confirm_jump.',
  },
  future_date: {status: 422, message: 'That date has not come yet.'},
  last_done_ahead: {
    status: 422,
    message: 'That is above the odometer. Log the mileage first.',
  },
  only_reading: {
    status: 409,
    message: 'A vehicle needs one reading. Correct this one instead.',
  },
  service_reading: {
    status: 409,
    message: 'This reading belongs to a service. Undo the service instead.',
  },
  garage_full: {status: 409, message: 'There is no room for another.'},
});

export const problemKinds = {
  ...garageRefusals,
  invalid_request: commonRefusals.invalid_request,
  not_found: commonRefusals.not_found,
};

export type ProblemCode = keyof typeof problemKinds;

/** Why an edit cannot be saved. */
export interface Problem {
  code: ProblemCode;
  message: string;
  field?: string;
  /** The reading that it was checked against, which may be the one to correct. */
  reading?: Pick<Reading, 'id' | 'odometer_mi' | 'logged_on' | 'source'>;
  jump_mi?: number;
}

export type OrProblem<Result> = Result | {problem: Problem};

export function problem(
  code: ProblemCode,
  details: Partial<Problem> = {},
): Problem {
  return {code, message: problemKinds[code].message ?? code, ...details};
}

export function validated<Value>(
  schema: Joi.AnySchema<Value>,
  input: unknown,
): OrProblem<{value: Value}> {
  const {error, value} = schema.validate(input, {
    convert: false,
    errors: {wrap: {label: false}},
  });
  if (!error) return {value};
  const field = error.details[0]?.path.join('.') || undefined;
  return {problem: problem('invalid_request', {field, message: error.message})};
}
