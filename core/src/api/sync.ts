import Joi from 'joi';
import {problemKinds, type Problem} from '../garage/problems';
import type {Change, Edit} from '../garage/records';
import {endpoint} from './endpoint';
import {day, id, integer, listOf, oneOf, shape} from './fields';
import {changeSchemas} from './garageRecords';

export const MAX_EDITS_PER_SYNC = 100;
export const MAX_CHANGES_PER_SYNC = 1_000;

export interface SyncRequest {
  /** From the last reply; null asks for everything. */
  cursor: string | null;
  edits: Edit[];
}

export interface RefusedEdit {
  edit_id: string;
  problem: Problem;
}

export interface SyncReply {
  /** What changed after the cursor, and the server's version of each record whose edit it did not apply. */
  changes: Change[];
  refused: RefusedEdit[];
  cursor: string;
  has_more: boolean;
  /** The server has lost changes that the cursor had passed. It applied no edit, and `cursor` starts again. */
  is_restored?: true;
}

const cursor = Joi.string().pattern(/^\d{1,15}(-[0-9a-f]{12})?$/, 'cursor');

const problem = shape<Problem>({
  code: oneOf(Object.keys(problemKinds)),
  message: Joi.string(),
  field: Joi.string().optional(),
  reading: shape<Required<Problem>['reading']>({
    id,
    odometer_mi: integer,
    logged_on: day,
    source: Joi.string(),
  }).optional(),
  jump_mi: integer.optional(),
});

export const syncGarage = endpoint({
  method: 'POST',
  path: '/sync',
  access: 'driver',
  summary: 'Apply queued edits, and fetch what has changed since a cursor',
  maxBodyBytes: 2 * 1024 * 1024,
  body: shape<SyncRequest>({
    cursor: cursor.allow(null),
    edits: listOf(
      shape<Edit>({
        id,
        // The rest is checked edit by edit, so that a bad one cannot block the queue.
        change: Joi.object({kind: Joi.string().required(), id: id.required()})
          .unknown()
          .description('A record, in the form that the reply gives'),
        confirm_jump: Joi.boolean().optional(),
      }),
    ).max(MAX_EDITS_PER_SYNC),
  }),
  reply: shape<SyncReply>({
    changes: listOf(Joi.alternatives(...Object.values(changeSchemas))),
    refused: listOf(shape<RefusedEdit>({edit_id: id, problem})),
    cursor,
    has_more: Joi.boolean(),
    is_restored: Joi.boolean().valid(true).optional(),
  }),
});
