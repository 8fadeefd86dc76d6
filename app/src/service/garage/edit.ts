import type {GarageAction} from '@vms/core/garage/actions';
import {problemKinds, type Problem} from '@vms/core/garage/problems';
import type {Moment} from '@vms/core/garage/records';
import type {Replica} from '@vms/core/garage/replica';
import {act, discardCorrection} from '@vms/core/garage/replicaEdits';
import {t} from '../../i18n';
import {phoneTimeZone} from '../../lib/dates';
import {newId} from '../../lib/newId';
import {replicaChanged} from '../../redux/garage';
import {saveNow, store} from '../../redux/store';
import type {Refused} from '../apiError';
import {toast} from '../toast';
import {currentReplica, syncSoon} from './sync';

export function currentMoment(): Moment {
  const timeZone = store.getState().session.user?.time_zone;
  return {now: new Date(), timeZone: timeZone ?? phoneTimeZone()};
}

/** Shaped like the server's refusal, so that a form shows it beside its field. */
function asRefusal({code, message, field}: Problem): Refused {
  return {
    kind: 'refused',
    status: problemKinds[code].status,
    code,
    message,
    field,
  };
}

/** Resolves to whether it reached the disk. If not, it is still in memory and still syncs. */
async function keep(replica: Replica): Promise<boolean> {
  store.dispatch(replicaChanged(replica));
  const isStored = await saveNow().then(
    () => true,
    () => false,
  );
  syncSoon();
  return isStored;
}

/**
 * Applies the actions on the phone, all or none, and syncs them when it can.
 * It resolves to the last record's id, and rejects with a refusal. `saved` is the toast.
 */
export async function editGarage(
  actions: GarageAction | GarageAction[],
  saved?: string,
): Promise<string> {
  const context = {...currentMoment(), newId};
  let result = {replica: currentReplica(), id: ''};
  for (const action of [actions].flat()) {
    const next = act(result.replica, action, context);
    if ('problem' in next) throw asRefusal(next.problem);
    result = next;
  }
  if (!(await keep(result.replica))) toast.error(t('garage.not_stored'));
  else if (saved) toast.success(saved);
  return result.id;
}

/** Gives up on an edit that the server refused. */
export async function discardRefused(recordId: string): Promise<void> {
  await keep(discardCorrection(currentReplica(), recordId));
}
