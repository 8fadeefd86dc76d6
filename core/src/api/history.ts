import Joi from 'joi';
import type {Day} from '../calendar';
import {endpoint} from './endpoint';
import {byId, day, integer, listOf, oneOf, shape, text} from './fields';
import {refusalKinds, type RefusalBody} from './refusals';

export const MAX_HISTORY_MEGABYTES = 5;
export const MAX_HISTORY_BYTES = MAX_HISTORY_MEGABYTES * 1024 * 1024;
export const MAX_CAR_NAME = 100;

export const DISTANCE_UNITS = ['mi', 'km'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const DATE_ORDERS = ['month_first', 'day_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const historyRefusals = refusalKinds({
  unreadable_file: {status: 422, message: 'The file cannot be read.'},
  answer_needed: {status: 422, message: 'The file leaves something unsaid.'},
});

/** What a file may leave unsaid. Each is used only where the file does not say. */
export interface ImportAnswers {
  unit?: DistanceUnit;
  car?: string;
  date_order?: DateOrder;
}

export interface ImportQuery extends ImportAnswers {
  dry_run?: boolean;
}

export interface ImportQuestion {
  /** The query parameter that answers it. */
  field: keyof ImportAnswers;
  message: string;
  /** `example` shows what a choice would make of the file. */
  choices: {value: string; example: string}[];
}

/** The body of `answer_needed`, which asks everything at once. */
export interface AnswerNeeded extends RefusalBody {
  questions: ImportQuestion[];
}

export interface LineNote {
  line: number;
  reason: string;
}

export interface ImportedRow {
  line: number;
  day: Day;
  /** Only a service can lack it. */
  odometer_mi: number | null;
  /** Null for a plain reading. */
  service_type: string | null;
  cost_cents: number | null;
}

export interface ImportResult {
  readings_added: number;
  services_added: number;
  /** Rows that the vehicle had already. */
  already_there: number;
  /** The first 10,000 of `skipped_count`. */
  skipped: LineNote[];
  skipped_count: number;
  /** Rows that are imported but deserve a look. */
  warnings: LineNote[];
  /** The oldest and the newest few of the new rows, oldest first. */
  sample: ImportedRow[];
  /** The vehicle's odometer afterwards. */
  odometer_mi: number;
  /** The intervals whose last service comes from the file. */
  intervals_updated: string[];
  /** How the file was read. The order is null if the dates can be read only one way. */
  unit: DistanceUnit | null;
  date_order: DateOrder | null;
  car: string | null;
}

const lineNotes = listOf(
  shape<LineNote>({line: integer, reason: Joi.string()}),
);

export const importHistory = endpoint({
  method: 'POST',
  path: '/vehicles/:id/imports',
  access: 'driver',
  summary: 'Add the readings and services in a CSV file, or preview them',
  params: byId,
  query: shape<ImportQuery>({
    unit: oneOf(DISTANCE_UNITS).optional(),
    car: text(MAX_CAR_NAME).optional(),
    date_order: oneOf(DATE_ORDERS).optional(),
    dry_run: Joi.boolean().optional(),
  }),
  consumes: 'text/csv',
  body: Joi.any<Uint8Array>(),
  maxBodyBytes: MAX_HISTORY_BYTES,
  reply: shape<ImportResult>({
    readings_added: integer,
    services_added: integer,
    already_there: integer,
    skipped: lineNotes,
    skipped_count: integer,
    warnings: lineNotes,
    sample: listOf(
      shape<ImportedRow>({
        line: integer,
        day,
        odometer_mi: integer.allow(null),
        service_type: Joi.string().allow(null),
        cost_cents: integer.allow(null),
      }),
    ),
    odometer_mi: integer,
    intervals_updated: listOf(Joi.string()),
    unit: oneOf(DISTANCE_UNITS).allow(null),
    date_order: oneOf(DATE_ORDERS).allow(null),
    car: Joi.string().allow(null),
  }),
  refusals: Object.values(historyRefusals),
});

export const exportHistory = endpoint({
  method: 'GET',
  path: '/vehicles/:id/export',
  access: 'driver',
  summary: 'The readings and services as a CSV file that imports back',
  params: byId,
  produces: 'text/csv; charset=utf-8',
  reply: Joi.string(),
});
