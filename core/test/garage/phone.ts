import {randomUUID} from 'node:crypto';
import {EMPTY_ALERT_LEDGER, planAlerts} from '../../src/garage/alerts';
import {allReadings} from '../../src/garage/readingLog';
import {todayOf} from '../../src/garage/readingTime';
import {EMPTY_REPLICA, findVehicle} from '../../src/garage/replica';
import {act, previewReading} from '../../src/garage/replicaEdits';
import {summarize} from '../../src/garage/summary';

/** A replica with a stand-in for the notification centre. `clock` needs only `now()`. */
export function testPhone(clock, timeZone = 'UTC') {
  const phone = {
    replica: EMPTY_REPLICA,
    ledger: EMPTY_ALERT_LEDGER,
    timeZone,
    /** What the system holds for later, by id. */
    pending: new Map(),
    /** Everything that the driver has been shown, and each time that one was taken back. */
    shown: [],
    takenBack: [],

    moment: () => ({now: clock.now(), timeZone: phone.timeZone}),

    /** Returns the record's id, or the problem. */
    attempt(action) {
      const result = act(phone.replica, action, {
        ...phone.moment(),
        newId: randomUUID,
      });
      if (result.problem) return result;
      phone.replica = result.replica;
      phone.open();
      return {id: result.id};
    },

    do(action) {
      const {id, problem} = phone.attempt(action);
      if (problem) throw new Error(problem.message);
      return id;
    },

    addCar: (odometer_mi, more = {}) =>
      phone.do({
        type: 'add_vehicle',
        input: {
          make: 'Sample',
          model: 'Sedan',
          year: 2020,
          odometer_mi,
          ...more,
        },
      }),
    addInterval: (vehicle_id, fields) =>
      phone.do({
        type: 'add_interval',
        vehicle_id,
        input: {service_type: 'Oil', ...fields},
      }),
    log: (vehicle_id, odometer_mi, more = {}) =>
      phone.do({
        type: 'add_reading',
        vehicle_id,
        input: {odometer_mi, ...more},
      }),
    correct: (id, input) => phone.do({type: 'change_reading', id, input}),
    remove: (kind, id) => phone.do({type: 'remove', kind, id}),
    markDone: (vehicle_id, interval_ids, odometer_mi) =>
      phone.do({
        type: 'add_service',
        vehicle_id,
        input: {interval_ids, odometer_mi, done_on: todayOf(phone.moment())},
      }),
    preview: (vehicle_id, input) =>
      previewReading(
        phone.replica,
        {type: 'add_reading', vehicle_id, input},
        phone.moment(),
      ),

    vehicle: id => findVehicle(phone.replica, id),
    readings: id => allReadings(phone.vehicle(id).months),
    summary: id =>
      summarize(
        phone.vehicle(id),
        phone.replica.preferences,
        todayOf(phone.moment()),
      ),

    /** What the system does with the app closed. */
    deliver() {
      for (const [key, alert] of phone.pending) {
        if (new Date(alert.fire_at) > clock.now()) continue;
        phone.pending.delete(key);
        phone.shown.push(alert);
      }
    },

    open() {
      phone.deliver();
      const plan = planAlerts(phone.replica, phone.ledger, phone.moment());
      phone.ledger = plan.ledger;
      for (const key of plan.cancel)
        if (!phone.pending.delete(key)) phone.takenBack.push(key);
      phone.shown.push(...plan.raise);
      for (const alert of plan.schedule)
        phone.pending.set(alert.event_key, alert);
      return plan;
    },

    restart() {
      phone.replica = JSON.parse(JSON.stringify(phone.replica));
      phone.ledger = JSON.parse(JSON.stringify(phone.ledger));
      return phone.open();
    },

    seen: (kind = 'service_due') =>
      phone.shown.filter(each => each.kind === kind),
  };
  return phone;
}

/** A phone with a clock of its own, which `at` sets. */
export function phoneAt(start: string, timeZone?: string) {
  let now = new Date(start);
  return Object.assign(testPhone({now: () => now}, timeZone), {
    at: (instant: string) => void (now = new Date(instant)),
  });
}
