import Joi from 'joi';
import type {Day} from '../calendar';
import {formatMoney, MAX_TOPUP_CENTS} from '../money';
import {MIN_OVERRIDE_CENTS, type AgreedAmount} from '../savings/amount';
import {LAST_CONTRIBUTION_DAY} from '../savings/schedule';
import {accountRefusals} from './accounts';
import {endpoint} from './endpoint';
import {byId, day, id, integer, listOf, oneOf, shape} from './fields';
import {intervalFields} from './garageInput';
import {refusalKinds} from './refusals';
import {walletRefusals} from './wallet';

export const PLAN_STATUSES = ['active', 'paused'] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

export const OVERRIDE_TOO_SMALL = `The monthly amount must be at least ${formatMoney(MIN_OVERRIDE_CENTS)}.`;
const AMOUNT_TOO_LARGE = `The monthly amount can be at most ${formatMoney(MAX_TOPUP_CENTS)}.`;
const DAY_OUT_OF_RANGE = `The contribution day must be from 1 to ${LAST_CONTRIBUTION_DAY}.`;

export const planRefusals = refusalKinds({
  amount_changed: {
    status: 409,
    message: 'The monthly amount has changed. Check it and confirm again.',
  },
});

/** One service interval, as something to save for. */
export interface PlanLine {
  interval_id: string;
  vehicle_id: string;
  vehicle_name: string;
  service_type: string;
  est_cost_cents: number;
  /** The saving target: the driver's own date for this cycle, or else the forecast. */
  due_on: Day;
  forecast_due_on: Day;
  /** What succeeded contributions have put toward this cycle. */
  saved_cents: number;
  /** Contributions left before `due_on`. */
  months: number;
}

export interface NextCharge {
  on: Day;
  amount_cents: number;
  is_retry: boolean;
}

export interface MonthProgress {
  saved_cents: number;
  pending_cents: number;
  goal_cents: number;
}

export interface Plan extends AgreedAmount {
  id: string;
  user_id: string;
  /** A plan that was never started is paused. */
  status: PlanStatus;
  contribution_day: number;
  card_ref: string | null;
  computed_cents: number;
  /** For a paused plan, the charge that would come if it were resumed today. */
  next_charge: NextCharge;
  this_month: MonthProgress;
  lines: PlanLine[];
}

export interface PlanChange {
  /** Null only while the plan has no amount. */
  monthly_cents?: number | null;
  /** Left out, an amount equal to `computed_cents` confirms it and any other overrides it. */
  is_override?: boolean;
  contribution_day?: number;
  status?: PlanStatus;
}

export interface PlanLineChange {
  est_cost_cents?: number;
  /** Null goes back to the forecast. */
  due_on?: Day | null;
}

const cents = integer.min(0);
const contributionDay = integer
  .min(1)
  .max(LAST_CONTRIBUTION_DAY)
  .messages({'number.min': DAY_OUT_OF_RANGE, 'number.max': DAY_OUT_OF_RANGE});

const plan = shape<Plan>({
  id,
  user_id: id,
  status: oneOf(PLAN_STATUSES),
  monthly_cents: cents.allow(null),
  is_override: Joi.boolean(),
  contribution_day: contributionDay,
  card_ref: Joi.string().allow(null),
  computed_cents: cents,
  next_charge: shape<NextCharge>({
    on: day,
    amount_cents: cents,
    is_retry: Joi.boolean(),
  }),
  this_month: shape<MonthProgress>({
    saved_cents: cents,
    pending_cents: cents,
    goal_cents: cents,
  }),
  lines: listOf(
    shape<PlanLine>({
      interval_id: id,
      vehicle_id: id,
      vehicle_name: Joi.string(),
      service_type: Joi.string(),
      est_cost_cents: cents,
      // A forecast for a car that hardly moves can lie beyond the dates that people may type.
      due_on: Joi.string(),
      forecast_due_on: Joi.string(),
      saved_cents: cents,
      months: integer.min(0),
    }),
  ),
});

export const readPlan = endpoint({
  method: 'GET',
  path: '/plan',
  access: 'driver',
  summary: 'The savings plan and its lines, also before it is started',
  reply: plan,
});

/** Ignored, so that a plan can be sent back as it was read. */
const READ_ONLY_FIELDS =
  /^(id|user_id|card_ref|computed_cents|next_charge|this_month|lines)$/;

export const changePlan = endpoint({
  method: 'PUT',
  path: '/plan',
  access: 'driver',
  summary:
    'Start, change, pause or resume the plan; a field left out keeps its value',
  body: shape<PlanChange>({
    monthly_cents: cents
      .max(MAX_TOPUP_CENTS)
      .when('is_override', {is: true, then: integer.min(MIN_OVERRIDE_CENTS)})
      .messages({
        'number.min': OVERRIDE_TOO_SMALL,
        'number.max': AMOUNT_TOO_LARGE,
      })
      .allow(null)
      .optional(),
    is_override: Joi.boolean().optional(),
    contribution_day: contributionDay.optional(),
    status: oneOf(PLAN_STATUSES).optional(),
  })
    .with('is_override', 'monthly_cents')
    .pattern(READ_ONLY_FIELDS, Joi.any().strip()),
  reply: plan,
  refusals: [
    planRefusals.amount_changed,
    walletRefusals.no_card,
    accountRefusals.email_unproved,
  ],
});

export const changePlanLine = endpoint({
  method: 'PATCH',
  path: '/plan/lines/:id',
  access: 'driver',
  summary:
    "Change an interval's cost, or its saving target for this cycle; its reminder stays",
  params: byId,
  body: shape<PlanLineChange>({
    est_cost_cents: intervalFields.est_cost_cents.optional(),
    due_on: day.allow(null).optional(),
  }),
  reply: plan,
});
