import {MAX_CAR_NAME, type DistanceUnit} from '@vms/core/api/history';
import {inTurns} from '../inTurns';
import {unitNamedIn} from './columns';
import {readDate, type Calendar, type DateReadings} from './dates';
import {
  markIfGrouped,
  provenMark,
  readFigure,
  valueOf,
  type DecimalMark,
  type Figure,
} from './numbers';
import {cellOf, type DataRow, type Sheet} from './sheet';
import {plainWords, storedText} from './words';

/** A row's values, before the file's unit, car and date order are settled. */
export interface ParsedRow {
  row: DataRow;
  dates: DateReadings;
  /** In the file's own unit. */
  odometer?: number;
  /** Only if the file states it. */
  unit?: DistanceUnit;
  costCents?: number;
  /** Nothing in the file says whether the cost's "1.234" has three decimals. */
  isCostGuessed: boolean;
  car: string;
  carKey: string;
}

/** "Truck" and "truck." are one car. */
export const carKey = (name: string): string =>
  plainWords(name.toLowerCase()) || name;

function statedUnit(
  row: DataRow,
  odometer: Figure | undefined,
  sheet: Sheet,
): DistanceUnit | undefined {
  const beside = odometer?.suffix || cellOf(row, 'unit');
  return (beside && unitNamedIn(beside)) || (row.table.unit ?? sheet.unit);
}

/** An odometer's "9.135" is nine thousand, unless its column is mostly like "9135.042". */
function markOfFineOdometer(
  figures: (Figure | undefined)[],
): DecimalMark | undefined {
  const fine = figures.filter(
    figure => figure?.proves && figure.digits.at(-4) === figure.proves,
  );
  const ambiguous = figures.filter(figure => figure?.isAmbiguous);
  return fine.length > ambiguous.length ? provenMark(fine) : undefined;
}

/** A column that groups thousands with points has commas for decimals. */
function markShownByGrouping(
  figures: (Figure | undefined)[],
): DecimalMark | undefined {
  const grouped = figures.find(figure => figure?.isAmbiguous);
  return grouped && markIfGrouped(grouped);
}

export async function parseRows(
  sheet: Sheet,
  calendar: Calendar,
): Promise<ParsedRow[]> {
  const odometers = await inTurns(sheet.rows, row =>
    readFigure(cellOf(row, 'odometer')),
  );
  const costs = await inTurns(sheet.rows, row =>
    readFigure(cellOf(row, 'cost')),
  );
  const fineMark = markOfFineOdometer(odometers);
  const columnMark = fineMark ?? markShownByGrouping(odometers);
  const costMark = provenMark(costs) ?? columnMark;

  function distanceOf(figure: Figure): number | undefined {
    const value = valueOf(figure, fineMark ?? markIfGrouped(figure));
    // Beside "9.135", "8.42" may be 8,420 that a spreadsheet took for a fraction.
    const isInDoubt =
      figure.proves &&
      columnMark &&
      figure.proves !== columnMark &&
      value > 0 &&
      value < 1000;
    return isInDoubt ? undefined : value;
  }

  return inTurns(sheet.rows, (row, index) => {
    const [odometer, cost] = [odometers[index], costs[index]];
    const car = storedText(cellOf(row, 'car'), MAX_CAR_NAME);
    return {
      row,
      dates: readDate(cellOf(row, 'date'), calendar),
      odometer: odometer && distanceOf(odometer),
      unit: statedUnit(row, odometer, sheet),
      costCents: cost && Math.round(valueOf(cost, costMark ?? '.', 2)),
      isCostGuessed: Boolean(cost?.isAmbiguous && !costMark),
      car,
      carKey: car && carKey(car),
    };
  });
}
