import {placeRefusals, resolvePlace} from '@vms/core/api/places';
import {processRateLimit} from '../http/rateLimit';
import {Refusal} from '../http/refusal';
import type {Router} from '../http/router';
import {SourceFailed} from '../lib/lookUp';
import type {Services} from '../services';
import type {Subject} from '../subject';
import {findArea} from './findArea';
import {loadGazetteer, type Gazetteer} from './gazetteer';
import {searchNominatim} from './nominatim';

function placeRoutes(router: Router, {settings, log}: Services): void {
  const lookUpsPerAccount = processRateLimit({tries: 120, perSeconds: 60});
  let gazetteer: Promise<Gazetteer> | undefined;

  router.on(resolvePlace, async ({caller, body: {address, coarse}}) => {
    await lookUpsPerAccount.spend(caller.id);
    const area = findArea(await (gazetteer ??= loadGazetteer()), address);
    if (area === 'ambiguous') throw new Refusal(placeRefusals.place_ambiguous);
    if (area && !area.isPartial) return area.place;

    let miss = new Refusal(placeRefusals.place_not_found);
    if (settings.GEOCODER_URL && !coarse) {
      try {
        const place = await searchNominatim(settings.GEOCODER_URL, address);
        if (place) return place;
      } catch (error) {
        if (!(error instanceof SourceFailed)) throw error;
        log.warn({reason: error.message}, 'geocoder failed');
        miss = new Refusal(placeRefusals.geocoder_unavailable);
      }
    }
    // The street is unknown, but its ZIP code or city gives the driver a pin to move.
    if (area) return area.place;
    throw miss;
  });
}

export const places: Subject = {routes: placeRoutes};
