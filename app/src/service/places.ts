import {placeRefusals} from '@vms/core/api/places';

/** For a form's `refusalFields`: every failed look-up is explained beside the typed address. */
export const PLACE_REFUSAL_FIELDS = Object.fromEntries(
  Object.keys(placeRefusals).map(code => [code, 'address' as const]),
);
