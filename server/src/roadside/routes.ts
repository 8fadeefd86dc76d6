import {
  assistSteps,
  countHelpers,
  listNearbyAssists,
  readActiveAssists,
  readAssist,
  readHelperProfile,
  reportHelperPosition,
  requestAssist,
  saveHelperProfile,
} from '@vms/core/api/roadside';
import type {Party, Step} from '@vms/core/roadside/states';
import {processRateLimit} from '../http/rateLimit';
import type {Router} from '../http/router';
import type {Services} from '../services';
import {positionOf} from './conditions';
import {changeHelper, findHelper, toProfile} from './helpers';
import {activeAssist, openAssist, ownAssist} from './requests';
import {assistsNear, helpersNear, offeredAssist} from './search';
import {takeStep} from './steps';
import {viewFor} from './view';

export function roadsideRoutes(router: Router, services: Services): void {
  const {db, clock} = services;
  const countsPerDriver = processRateLimit({tries: 120, perSeconds: 60});

  router.on(readHelperProfile, async ({caller}) =>
    toProfile(await findHelper(db, caller.id), clock.now()),
  );
  router.on(saveHelperProfile, ({caller, body}) => {
    const {last_lat: lat = null, last_lon: lon = null, ...choices} = body;
    return changeHelper(services, caller.id, choices, positionOf({lat, lon}));
  });
  router.on(reportHelperPosition, ({caller, body}) =>
    changeHelper(services, caller.id, {}, body),
  );

  router.on(countHelpers, async ({caller, query}) => {
    await countsPerDriver.spend(caller.id);
    return {count: await helpersNear(services, caller.id, query)};
  });
  router.on(listNearbyAssists, ({caller, query}) =>
    assistsNear(services, caller.id, query),
  );

  router.on(requestAssist, async ({caller: {id}, body}) =>
    viewFor(services, id, await openAssist(services, id, body)),
  );
  router.on(readAssist, async ({caller: {id}, params}) => {
    const own = await ownAssist(services, id, params.id);
    if (own) return viewFor(services, id, own);
    const {assist, distance_mi} = await offeredAssist(services, id, params.id);
    return {...(await viewFor(services, id, assist)), distance_mi};
  });
  router.on(readActiveAssists, async ({caller: {id}}) => {
    const activeAs = async (party: Party) => {
      const assist = await activeAssist(services, id, party);
      return assist && viewFor(services, id, assist);
    };
    return {
      as_requester: await activeAs('requester'),
      as_helper: await activeAs('helper'),
    };
  });

  for (const step of Object.keys(assistSteps) as Step[]) {
    router.on(assistSteps[step], async ({caller: {id}, params}) =>
      viewFor(services, id, await takeStep(services, id, params.id, step)),
    );
  }
}
