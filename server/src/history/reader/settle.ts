import {
  DISTANCE_UNITS,
  historyRefusals,
  type DateOrder,
  type DistanceUnit,
  type ImportAnswers,
  type ImportQuestion,
} from '@vms/core/api/history';
import {Refusal} from '../../http/refusal';
import {
  dateOrderQuestion,
  isAmbiguousDate,
  isPlainlyAmerican,
  provenOrder,
} from './dateOrder';
import type {Calendar} from './dates';
import {carKey, type ParsedRow} from './parseRow';
import {unreadable} from './rows';
import type {Sheet} from './sheet';
import {grouped, quoted} from './words';

const MAX_CARS = 100;
const METRES_IN = {mi: 1609.344, km: 1000, m: 1};

/** Metres are for the back-test: loggers write them, and owners do not. */
export type FileUnit = keyof typeof METRES_IN;

export interface Answers extends Omit<ImportAnswers, 'unit'> {
  unit?: FileUnit;
}

export interface Settled {
  /** Those of the chosen car, and those that name none. */
  rows: ParsedRow[];
  car?: string;
  hasSeveralCars: boolean;
  order: DateOrder;
  /** The file does not say the order, so it was answered or assumed. */
  isOrderChosen: boolean;
  unitOf(row: ParsedRow): FileUnit;
}

export function toMiles(distance: number, unit: FileUnit): number {
  return Math.round(
    unit === 'mi' ? distance : (distance * METRES_IN[unit]) / METRES_IN.mi,
  );
}

const isDated = ({dates}: ParsedRow): boolean =>
  Boolean(dates.month_first ?? dates.day_first);

function rowsByCar(
  rows: ParsedRow[],
): Map<string, {name: string; count: number}> {
  const cars = new Map<string, {name: string; count: number}>();
  for (const row of rows) {
    if (!row.car || !isDated(row)) continue;
    const seen = cars.get(row.carKey) ?? {name: row.car, count: 0};
    seen.count += 1;
    cars.set(row.carKey, seen);
  }
  if (cars.size > MAX_CARS)
    throw unreadable(
      `The file names more than ${MAX_CARS} cars. Split it by car.`,
    );
  return cars;
}

function carQuestion(
  cars: {name: string; count: number}[],
  asked?: string,
): ImportQuestion {
  const names = cars
    .slice(0, 5)
    .map(({name}) => quoted(name))
    .join(', ');
  const cause = asked
    ? `The file has no car named ${quoted(asked)}.`
    : `The file holds ${cars.length} cars.`;
  return {
    field: 'car',
    message: `${cause} Which car is this one: ${names}${cars.length > 5 ? ' or another' : ''}?`,
    choices: cars.map(({name, count}) => ({
      value: name,
      example: count === 1 ? '1 row' : `${grouped(count)} rows`,
    })),
  };
}

function unitQuestion({odometer = 0}: ParsedRow): ImportQuestion {
  const example = (unit: DistanceUnit): string =>
    `${grouped(odometer)} ${unit}` +
    (unit === 'mi' ? '' : ` is ${grouped(toMiles(odometer, unit))} mi`);
  return {
    field: 'unit',
    message:
      'The file names no unit for the odometer. Is it in miles or kilometers?',
    choices: DISTANCE_UNITS.map(value => ({value, example: example(value)})),
  };
}

/** Decides the car, the unit and the date order, or asks for all that cannot be told. */
export function settle(
  allRows: ParsedRow[],
  sheet: Sheet,
  answers: Answers,
  calendar: Calendar,
): Settled {
  const questions: ImportQuestion[] = [];

  const cars = rowsByCar(allRows);
  const [onlyCar] = cars.size === 1 ? cars.values() : [];
  const car = answers.car ? cars.get(carKey(answers.car)) : onlyCar;
  if (cars.size > 0 && !car)
    questions.push(carQuestion([...cars.values()], answers.car));
  const key = car && carKey(car.name);
  const rows = allRows.filter(row => !key || !row.car || row.carKey === key);

  const knownUnit = (row: ParsedRow): FileUnit | undefined =>
    row.unit ?? answers.unit ?? row.row.table.hintedUnit;
  const unitless = rows.findLast(
    row => row.odometer && isDated(row) && !knownUnit(row),
  );
  if (unitless) questions.push(unitQuestion(unitless));

  const stated = provenOrder(allRows) ?? sheet.dateOrder;
  const ambiguous = stated ? undefined : rows.find(isAmbiguousDate);
  if (ambiguous && !answers.date_order && !isPlainlyAmerican(rows, calendar))
    questions.push(dateOrderQuestion(ambiguous));

  if (questions.length > 0) {
    throw new Refusal(historyRefusals.answer_needed, {
      field: questions[0]?.field,
      message: questions.map(({message}) => message).join(' '),
      extra: {questions},
    });
  }
  return {
    rows,
    car: car?.name,
    hasSeveralCars: cars.size > 1,
    order: stated ?? answers.date_order ?? 'month_first',
    isOrderChosen: Boolean(ambiguous),
    unitOf: row => knownUnit(row) ?? 'mi',
  };
}
