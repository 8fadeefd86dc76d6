import Joi from 'joi';
import type {Position} from '../roadside/distance';
import {
  EQUIPMENT,
  PROBLEM_TYPES,
  type Equipment,
  type ProblemType,
} from '../roadside/matching';
import {
  ASSIST_STATES,
  type AssistState,
  type Party,
  type Step,
} from '../roadside/states';
import {endpoint, type Endpoint} from './endpoint';
import {
  byId,
  id,
  instant,
  integer,
  latitude,
  listOf,
  longitude,
  oneOf,
  optionalText,
  shape,
  type ById,
} from './fields';
import {pageOf, pageQuery} from './page';
import {refusalKinds, type RefusalKind} from './refusals';

export const MAX_NOTE_LENGTH = 500;

export const roadsideRefusals = refusalKinds({
  already_taken: {status: 409},
  assist_active: {
    status: 409,
    message: 'You already have a request for help. Cancel it to make another.',
  },
  helper_busy: {
    status: 409,
    message: 'Finish or withdraw from your current assist first.',
  },
  already_withdrew: {
    status: 409,
    message: 'You withdrew from this request, so you cannot take it again.',
  },
  assist_closed: {status: 409, message: 'This request has ended.'},
  step_not_allowed: {
    status: 409,
    message: 'You cannot do that at this stage of the request.',
  },
});

export interface HelperChoices {
  opted_in: boolean;
  available: boolean;
  equipment: Equipment[];
}

export interface HelperProfileChange extends Partial<HelperChoices> {
  last_lat?: number | null;
  last_lon?: number | null;
}

export interface HelperProfile extends Required<HelperProfileChange> {
  user_id: string;
  last_seen: string | null;
  /** Opted in, available and seen lately, so requests reach this helper. */
  is_on_call: boolean;
  /** The position just sent came too soon or from too far, and was not taken. */
  position_ignored: boolean;
}

export interface NewAssist extends Position {
  problem_type: ProblemType;
  needs?: Equipment[];
  note?: string | null;
}

export interface HelperCountQuery extends Position {
  problem_type?: ProblemType;
  tow_strap?: boolean;
}

/** All that a helper learns before accepting. */
export interface NearbyAssist {
  id: string;
  problem_type: ProblemType;
  needs: Equipment[];
  opened_at: string;
  age_ms: number;
  distance_mi: number;
}

/** The optional fields reach the requester, and the helper only while the assist is theirs and active. */
export interface Assist {
  id: string;
  party: Party;
  state: AssistState;
  problem_type: ProblemType;
  needs: Equipment[];
  created_at: string;
  updated_at: string;
  opened_at: string;
  /** Until it closes by itself; 0 once closed. */
  closes_in_ms: number;
  lat?: number;
  lon?: number;
  note?: string;
  requester_id?: string;
  requester_name?: string;
  helper_id?: string | null;
  helper_name?: string;
  /** Between the helper and the spot, while the helper's position is fresh. Before accepting, it is rough. */
  distance_mi?: number;
  /** While open. It is 0 exactly when nobody matches. */
  helpers_nearby?: number;
}

export interface ActiveAssists {
  as_requester: Assist | null;
  as_helper: Assist | null;
}

const equipment = listOf(oneOf(EQUIPMENT)).max(EQUIPMENT.length).unique();
const problemType = oneOf(PROBLEM_TYPES);
const choiceKeys = {
  opted_in: Joi.boolean(),
  available: Joi.boolean(),
  equipment,
};

const helperProfile = shape<HelperProfile>({
  user_id: id,
  ...choiceKeys,
  last_lat: latitude.allow(null),
  last_lon: longitude.allow(null),
  last_seen: instant.allow(null),
  is_on_call: Joi.boolean(),
  position_ignored: Joi.boolean(),
});

const assist = shape<Assist>({
  id,
  party: oneOf(['requester', 'helper']),
  state: oneOf(ASSIST_STATES),
  problem_type: problemType,
  needs: equipment,
  created_at: instant,
  updated_at: instant,
  opened_at: instant,
  closes_in_ms: integer.min(0),
  lat: latitude.optional(),
  lon: longitude.optional(),
  note: Joi.string().allow('').optional(),
  requester_id: id.optional(),
  requester_name: Joi.string().optional(),
  helper_id: id.allow(null).optional(),
  helper_name: Joi.string().optional(),
  distance_mi: Joi.number().optional(),
  helpers_nearby: integer.optional(),
});

export const readHelperProfile = endpoint({
  method: 'GET',
  path: '/helper-profile',
  access: 'driver',
  summary: 'What this driver offers as a helper',
  reply: helperProfile,
});

export const saveHelperProfile = endpoint({
  method: 'PUT',
  path: '/helper-profile',
  access: 'driver',
  summary:
    'Opt in or out and declare equipment. Opting out erases the position',
  body: shape<HelperProfileChange>({
    ...choiceKeys,
    last_lat: latitude.allow(null).optional(),
    last_lon: longitude.allow(null).optional(),
  })
    .fork(Object.keys(choiceKeys), key => key.optional())
    .and('last_lat', 'last_lon', {isPresent: value => value != null}),
  reply: helperProfile,
});

export const reportHelperPosition = endpoint({
  method: 'PUT',
  path: '/helper-profile/position',
  access: 'driver',
  summary: 'Say where an opted-in helper is now',
  body: shape<Position>({lat: latitude, lon: longitude}),
  reply: helperProfile,
});

export const countHelpers = endpoint({
  method: 'GET',
  path: '/helpers/count',
  access: 'driver',
  summary:
    'About how many free helpers are within 10 miles, equipped for a problem',
  query: shape<HelperCountQuery>({
    lat: latitude,
    lon: longitude,
    problem_type: problemType.optional(),
    tow_strap: Joi.boolean().optional(),
  }),
  reply: shape<{count: number}>({count: integer.min(0)}),
});

export const assistNote = optionalText(MAX_NOTE_LENGTH).optional();

export const requestAssist = endpoint({
  method: 'POST',
  path: '/assists',
  access: 'driver',
  summary:
    'Ask for help. The problem sets `needs`; "other" may ask for a tow strap',
  body: shape<NewAssist>({
    problem_type: problemType,
    needs: equipment.optional(),
    note: assistNote,
    lat: latitude,
    lon: longitude,
  }),
  reply: assist,
  refusals: [roadsideRefusals.assist_active],
});

export const listNearbyAssists = endpoint({
  method: 'GET',
  path: '/assists/nearby',
  access: 'driver',
  summary: 'The open requests that this helper matches, newest first',
  query: pageQuery,
  reply: pageOf(
    shape<NearbyAssist>({
      id,
      problem_type: problemType,
      needs: equipment,
      opened_at: instant,
      age_ms: integer,
      distance_mi: integer,
    }),
  ),
});

export const readActiveAssists = endpoint({
  method: 'GET',
  path: '/assists/active',
  access: 'driver',
  summary:
    "This driver's own active request, and the one they are helping with",
  reply: shape<ActiveAssists>({
    as_requester: assist.allow(null),
    as_helper: assist.allow(null),
  }),
});

export const readAssist = endpoint({
  method: 'GET',
  path: '/assists/:id',
  access: 'driver',
  summary:
    'A request, for its requester, its helper or a helper who matches it',
  params: byId,
  reply: assist,
});

type StepEndpoint = Endpoint<Assist, undefined, undefined, ById, 'driver'>;

function stepEndpoint(
  step: Step,
  summary: string,
  refusals: RefusalKind[] = [roadsideRefusals.step_not_allowed],
): StepEndpoint {
  return endpoint({
    method: 'POST',
    path: `/assists/:id/${step}`,
    access: 'driver',
    summary,
    params: byId,
    reply: assist,
    refusals: [...refusals, roadsideRefusals.assist_closed],
  });
}

export const assistSteps: Record<Step, StepEndpoint> = {
  accept: stepEndpoint('accept', 'Take a request. The first helper wins', [
    roadsideRefusals.already_taken,
    roadsideRefusals.already_withdrew,
    roadsideRefusals.helper_busy,
  ]),
  arrive: stepEndpoint('arrive', 'Say that the helper has arrived'),
  resolve: stepEndpoint(
    'resolve',
    'End an assist after the helper has arrived',
  ),
  withdraw: stepEndpoint('withdraw', 'Hand a request back to other helpers'),
  cancel: stepEndpoint('cancel', 'Call off your own request'),
};
