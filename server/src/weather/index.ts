import {
  readWeather,
  WEATHER_CELLS_PER_DEGREE,
  weatherRefusals,
  type Weather,
} from '@vms/core/api/weather';
import {MINUTE_MS} from '@vms/core/duration';
import {snapped, type Position} from '@vms/core/roadside/distance';
import {LRUCache} from 'lru-cache';
import {processRateLimit} from '../http/rateLimit';
import {Refusal} from '../http/refusal';
import type {Router} from '../http/router';
import {SourceFailed} from '../lib/lookUp';
import type {Services} from '../services';
import type {Subject} from '../subject';

const FRESH_FOR_MS = 15 * MINUTE_MS;
const MAX_CACHED_PLACES = 5_000;

function weatherRoutes(router: Router, services: Services): void {
  const {weather: source, clock, log} = services;
  const readsPerAccount = processRateLimit({tries: 120, perSeconds: 60});
  const unavailable = () => new Refusal(weatherRefusals.weather_unavailable);

  // Callers in one cell share a single question to the source. Failures are not kept.
  const cache = new LRUCache<string, Weather, Position>({
    max: MAX_CACHED_PLACES,
    ttl: FRESH_FOR_MS,
    ttlResolution: 0,
    perf: {now: () => clock.now().getTime()},
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, {context: cell}) {
      if (!source) throw unavailable();
      const forecast = await source.forecast(cell).catch((error: unknown) => {
        if (!(error instanceof SourceFailed)) throw error;
        log.warn({reason: error.message}, 'weather source failed');
        throw unavailable();
      });
      return {...forecast, fetched_at: clock.now().toISOString()};
    },
  });

  router.on(readWeather, async ({caller, query}) => {
    await readsPerAccount.spend(caller.id);
    const cell = snapped(query, WEATHER_CELLS_PER_DEGREE);
    return cache.forceFetch(`${cell.lat},${cell.lon}`, {context: cell});
  });
}

export const weather: Subject = {routes: weatherRoutes};
