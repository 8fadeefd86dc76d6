import {expiryEventKey, type Step} from '@vms/core/roadside/states';
import type {Db} from '../database/tables';
import {notify, type NewNotice} from '../notifications/notify';
import type {AssistRow} from './tables';

// A notice outlives the assist, so it names nobody and no place.
type Wording = Pick<NewNotice, 'kind' | 'title' | 'body'>;

const STEP_WORDING: Record<Step, Wording> = {
  accept: {
    kind: 'assist_accepted',
    title: 'Help is on the way',
    body: 'A nearby driver accepted your request.',
  },
  arrive: {
    kind: 'assist_changed',
    title: 'Your helper has arrived',
    body: 'Look out for them near your vehicle.',
  },
  resolve: {
    kind: 'assist_changed',
    title: 'Roadside request resolved',
    body: 'The other driver marked it as resolved.',
  },
  withdraw: {
    kind: 'assist_changed',
    title: 'Your helper withdrew',
    body: 'Your request is open to other helpers for another 60 minutes.',
  },
  cancel: {
    kind: 'assist_changed',
    title: 'Roadside request cancelled',
    body: 'The driver no longer needs your help.',
  },
};

const NOBODY_CAME: Wording = {
  kind: 'assist_expired',
  title: 'Your request for help expired',
  body: 'Nobody accepted it within 60 minutes. Ask again, or call local emergency services or a tow provider.',
};

const LEFT_UNFINISHED: Wording = {
  kind: 'assist_expired',
  title: 'Roadside assist closed',
  body: 'It was not resolved within 4 hours, so it closed by itself.',
};

export async function tellOtherParty(
  tx: Db,
  now: Date,
  {id, requester_id, helper_id}: AssistRow,
  step: Step,
  actorId: string,
): Promise<void> {
  const user_id = actorId === requester_id ? helper_id : requester_id;
  if (!user_id) return;
  // Each withdrawal starts a new round of the same steps.
  const {round} = await tx
    .selectFrom('assist_withdrawals')
    .select(({fn}) => fn.countAll<number>().as('round'))
    .where('assist_id', '=', id)
    .executeTakeFirstOrThrow();
  await notify(tx, now, {
    ...STEP_WORDING[step],
    user_id,
    event_key: `assist_${step}:${id}:${round}`,
    links: {assist_id: id},
  });
}

export async function tellOfExpiry(
  tx: Db,
  now: Date,
  {id, requester_id, helper_id, opened_at}: AssistRow,
): Promise<void> {
  const notice = {
    ...(helper_id ? LEFT_UNFINISHED : NOBODY_CAME),
    event_key: helper_id
      ? `assist_closed:${id}`
      : expiryEventKey(id, opened_at.toISOString()),
    links: {assist_id: id},
  };
  await notify(tx, now, {...notice, user_id: requester_id});
  if (helper_id) await notify(tx, now, {...notice, user_id: helper_id});
}
