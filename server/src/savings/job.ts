import type {Job} from '../jobs/job';
import {sweep} from '../lib/sweep';
import type {Services} from '../services';
import {contributeMonthly, retryContribution} from './contribute';
import {followUp} from './followUp';

async function chargeDuePlans(services: Services): Promise<void> {
  const due = await services.db
    .selectFrom('savings_plans')
    .select('user_id')
    .where('run_at', '<=', services.clock.now())
    .orderBy('run_at')
    .execute();
  await sweep(due, plan => contributeMonthly(services, plan.user_id));
}

function contributionCharges({db}: Services) {
  return db
    .selectFrom('contributions')
    .innerJoin('card_charges', 'card_charges.id', 'contributions.charge_id');
}

async function retryDueCharges(services: Services): Promise<void> {
  const due = await contributionCharges(services)
    .selectAll('card_charges')
    .where('retry_at', '<=', services.clock.now())
    .execute();
  await sweep(due, first => retryContribution(services, first));
}

async function followUpAnswers(services: Services): Promise<void> {
  const answered = await contributionCharges(services)
    .select(['charge_id', 'contributions.user_id'])
    .where('is_open', '=', true)
    .where('status', '!=', 'pending')
    .execute();
  await sweep(answered, contribution => followUp(services, contribution));
}

export const collectContributions: Job = {
  name: 'collect-contributions',
  cron: '* * * * *',
  // Each step runs even if the one before failed for some driver.
  run: services =>
    chargeDuePlans(services)
      .finally(() => retryDueCharges(services))
      .finally(() => followUpAnswers(services)),
};
