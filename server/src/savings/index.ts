import {changePlan, changePlanLine, readPlan} from '@vms/core/api/plan';
import type {Subject} from '../subject';
import {collectCardNews} from '../wallet/cardNews';
import {applyLineChange, applyPlanChange} from './changes';
import {collectContributions} from './job';
import {savingsSchema} from './tables';
import {viewPlan} from './view';

export const savings: Subject = {
  migrations: {'0090_savings': savingsSchema},
  routes(router, services) {
    router.on(readPlan, async ({caller}) => {
      await collectCardNews(services, caller.id);
      return viewPlan(services, caller);
    });

    router.on(changePlan, async ({caller, body}) => {
      await collectCardNews(services, caller.id);
      await applyPlanChange(services, caller, body);
      return viewPlan(services, caller);
    });

    router.on(changePlanLine, async ({caller, params, body}) => {
      await applyLineChange(services, caller, params.id, body);
      return viewPlan(services, caller);
    });
  },
  jobs: [collectContributions],
};
