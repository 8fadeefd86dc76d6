import {planAlerts, type ScheduledAlert} from '@vms/core/garage/alerts';
import type {Reminder} from '@vms/core/garage/reminders';
import {oneAtATime} from '../../lib/oneAtATime';
import {remindersPlanned} from '../../redux/alerts';
import {saveNow, store} from '../../redux/store';
import {checkAlertPermission, raiseAlert} from '../alerts';
import {push} from '../push/push';
import type {LocalAlert} from '../push/PushService';
import {currentMoment} from './edit';
import {currentReplica} from './sync';

/**
 * Whether the system is known to hold everything that the ledger says is scheduled.
 * It may not at launch: a force stop clears Android's alarms, and iOS takes none without permission.
 */
let isArmed = false;

function toAlert({title, body, kind, event_key, links}: Reminder): LocalAlert {
  return {title, body, topic: {kind, event_key, ...links}};
}

async function arm(alerts: ScheduledAlert[]): Promise<boolean> {
  const results = await Promise.allSettled(
    alerts.map(each => push.schedule(toAlert(each), new Date(each.fire_at))),
  );
  return results.every(({status}) => status === 'fulfilled');
}

/** Brings the phone's notifications in line with the garage as it stands now. */
export const updateReminders = oneAtATime(async () => {
  const isAllowed = (await checkAlertPermission()) === 'granted';
  const {alerts, session} = store.getState();
  const moment = currentMoment();
  const plan = planAlerts(currentReplica(), alerts.reminders, moment);
  if (plan.ledger !== alerts.reminders) {
    store.dispatch(remindersPlanned(plan.ledger));
    // Stored first, so that a restart cannot raise them again.
    await saveNow().catch(() => {});
  }
  if (store.getState().session.user?.id !== session.user?.id) return;

  await Promise.allSettled(plan.cancel.map(key => push.cancel(key)));
  for (const reminder of plan.raise) await raiseAlert(toAlert(reminder));
  const pending = Object.values(plan.ledger.scheduled).filter(
    ({fire_at}) => new Date(fire_at) > moment.now,
  );
  isArmed = isAllowed && (await arm(isArmed ? plan.schedule : pending));
});
