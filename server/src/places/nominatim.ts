import {integer, latitude, longitude, shape} from '@vms/core/api/fields';
import type {Place, Precision} from '@vms/core/api/places';
import Joi from 'joi';
import {lookUp} from '../lib/lookUp';

interface Match {
  lat: number;
  lon: number;
  display_name: string;
  place_rank: number;
}

// Coordinates arrive as strings, which joi converts.
const answer = Joi.array<Match[]>().items(
  shape<Match>({
    lat: latitude,
    lon: longitude,
    display_name: Joi.string(),
    place_rank: integer,
  }).optional(),
);

function precisionOf(placeRank: number): Precision {
  if (placeRank >= 28) return 'address';
  return placeRank >= 26 ? 'street' : 'area';
}

export async function searchNominatim(
  baseUrl: string,
  address: string,
): Promise<Place | undefined> {
  const query = {q: address, format: 'jsonv2', countrycodes: 'us', limit: '1'};
  const [best] = await lookUp(`${baseUrl}/search`, query, answer);
  return (
    best && {
      lat: best.lat,
      lon: best.lon,
      precision: precisionOf(best.place_rank),
      label: best.display_name,
      source: 'openstreetmap',
    }
  );
}
