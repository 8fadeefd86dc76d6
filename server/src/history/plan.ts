import type {LineNote} from '@vms/core/api/history';
import {daysBetween} from '@vms/core/calendar';
import type {MileagePoint} from '@vms/core/garage/likelyRange';
import {compareText} from '@vms/core/garage/order';
import type {Reading} from '@vms/core/garage/records';
import {dayText, milesText} from '@vms/core/garage/wording';
import type {Db} from '../database/tables';
import type {VehicleHistory} from '../garage/history';
import {inTurns} from './inTurns';
import {siftEntries, type NewEntry} from './newEntries';
import {byDayThenMiles, putInOrder, type Conflict} from './ordering';
import type {HistoryFile} from './reader';

/** A day and a night at the wheel. Anything more is likely to be an extra digit. */
const MOST_MILES_IN_A_DAY = 2_000;

const MAX_LINES_LISTED = 10_000;

/** What importing a file would do to a vehicle. */
export interface ImportPlan {
  history: VehicleHistory;
  /** Oldest first. */
  added: NewEntry[];
  /** Readings of 0 that the imported history shows to be placeholders. */
  removeIds: string[];
  alreadyThere: number;
  /** In the order of their lines, and cut short at `MAX_LINES_LISTED`. */
  skipped: LineNote[];
  skippedCount: number;
  warnings: LineNote[];
  odometerMiles: number;
}

type Measured = NewEntry & MileagePoint;

const isMeasured = (entry: NewEntry): entry is Measured => entry.miles !== null;
const isZero = ({odometer_mi, source, new_dial_mi}: Reading): boolean =>
  odometer_mi === 0 && source !== 'service' && new_dial_mi === null;
const pointText = ({day, miles}: MileagePoint): string =>
  `${milesText(miles)} on ${dayText(day)}`;

function outOfOrder({
  point,
  against,
  isExisting,
}: Conflict<Measured>): LineNote {
  const relation =
    point.miles > against.miles ? 'above the later' : 'below the earlier';
  const where = isExisting
    ? 'that this vehicle already has. If that reading is wrong, correct it and import again'
    : `on line ${(against as Measured).line}`;
  return {
    line: point.line,
    reason: `It is out of order: ${pointText(point)} is ${relation} ${pointText(against)} ${where}.`,
  };
}

/** Steps that no car could drive. They are in order, so they are pointed out and not skipped. */
async function leaps(points: (Measured | MileagePoint)[]): Promise<LineNote[]> {
  const found: LineNote[] = [];
  await inTurns(points, (to, index) => {
    const from = points[index - 1];
    if (!from || to.miles - from.miles <= MOST_MILES_IN_A_DAY) return;
    if (
      to.miles - from.miles <=
      MOST_MILES_IN_A_DAY * (daysBetween(from.day, to.day) + 1)
    )
      return;
    const row = 'line' in to ? to : from;
    if ('line' in row) {
      const reason = `From ${pointText(from)} to ${pointText(to)} is further than a car can go. Check for a wrong digit.`;
      found.push({line: (row as Measured).line, reason});
    }
  });
  return found;
}

function firstLines<Item>(
  items: Item[],
  lineOf: (item: Item) => number,
): Item[] {
  return items
    .toSorted((a, b) => lineOf(a) - lineOf(b))
    .slice(0, MAX_LINES_LISTED);
}

const listed = (...notes: LineNote[][]): LineNote[] =>
  firstLines(notes.flat(), ({line}) => line);

export async function planImport(
  db: Db,
  userId: string,
  history: VehicleHistory,
  file: HistoryFile,
): Promise<ImportPlan> {
  const {fresh, alreadyThere, skipped} = await siftEntries(
    db,
    userId,
    history,
    file.entries,
  );
  // A vehicle added with 0 would otherwise contradict the whole of its history.
  const existing = history.readings
    .filter(reading => !isZero(reading))
    .map(({logged_on, odometer_mi}) => ({day: logged_on, miles: odometer_mi}));
  const {kept, conflicts} = await putInOrder(
    fresh.filter(isMeasured),
    existing,
  );
  const firstDriven = kept.find(({miles}) => miles > 0);

  const added = [...kept, ...fresh.filter(entry => !isMeasured(entry))].sort(
    (a, b) => compareText(a.day, b.day),
  );
  const timeline = [...existing, ...kept].sort(byDayThenMiles);
  const doubts = added.flatMap(({line, doubt}) =>
    doubt ? [{line, reason: doubt}] : [],
  );
  const misplaced = await inTurns(
    firstLines(conflicts, ({point}) => point.line),
    outOfOrder,
  );
  return {
    history,
    added,
    removeIds: history.readings
      .filter(
        reading =>
          isZero(reading) && firstDriven && firstDriven.day < reading.logged_on,
      )
      .map(({id}) => id),
    alreadyThere,
    skipped: listed(file.skipped, skipped, misplaced),
    skippedCount: file.skipped.length + skipped.length + conflicts.length,
    warnings: listed(doubts, await leaps(timeline)),
    odometerMiles: timeline.at(-1)?.miles ?? 0,
  };
}
