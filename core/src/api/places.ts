import Joi from 'joi';
import type {Position} from '../roadside/distance';
import {endpoint} from './endpoint';
import {latitude, longitude, oneOf, shape, text} from './fields';
import {refusalKinds} from './refusals';

export const PRECISIONS = ['address', 'street', 'zip', 'city', 'area'] as const;
export type Precision = (typeof PRECISIONS)[number];

export const placeRefusals = refusalKinds({
  place_not_found: {
    status: 422,
    message:
      'That place was not found. Try a ZIP code, or a city and state such as Denver, CO.',
  },
  place_ambiguous: {
    status: 422,
    message: 'Several states have a place of that name. Add the state.',
  },
  geocoder_unavailable: {
    status: 424,
    message:
      'Street addresses cannot be looked up right now. Try a ZIP code, or a city and state.',
  },
});

export interface Place extends Position {
  precision: Precision;
  label: string;
  /** Whose data it is, for the credit line. */
  source: 'geonames' | 'openstreetmap';
}

export interface PlaceQuestion {
  address: string;
  /** Answer only with a ZIP code's or a city's centre, never a street. */
  coarse?: boolean;
}

export const placeQuestion = shape<PlaceQuestion>({
  address: text(200),
  coarse: Joi.boolean().optional(),
});

export const resolvePlace = endpoint({
  method: 'POST',
  path: '/geo/resolve',
  access: 'account',
  summary: 'Find a US ZIP code, city or street address',
  body: placeQuestion,
  reply: shape<Place>({
    lat: latitude,
    lon: longitude,
    precision: oneOf(PRECISIONS),
    label: Joi.string(),
    source: oneOf(['geonames', 'openstreetmap']),
  }),
  refusals: Object.values(placeRefusals),
});
