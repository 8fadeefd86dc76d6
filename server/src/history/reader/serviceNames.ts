import {cellOf, isOwnExport, type DataRow, type Sheet} from './sheet';
import {plainWords} from './words';

export const UNNAMED_SERVICE = 'Service';

const SERVICE = /^(servi[cz]\w*|maintenance|repairs?|mantenimiento)$/;
/** Rows that give a reading but record no work on the car. */
const NO_WORK =
  /^(gas|gasoline|petrol|diesel|fuel|fuel ?ups?|fill ?ups?|refuel\w*|charging|(odometer )?reading|odometer|trip|expenses?|gastos?|income|bought|sold|purchased?|parking|tolls?|(car )?wash|tickets?( fines)?|fines?|insurance|(road )?tax|registration)$/;

/** "air_filter, engine_oil" is "Air filter, engine oil". Other names stay as they are. */
function readable(name: string): string {
  if (!/^[a-z_, ]+$/.test(name) || !name.includes('_')) return name;
  const spaced = name.replace(/_/g, ' ').replace(/, */g, ', ');
  return spaced.charAt(0).toUpperCase() + spaced.slice(1);
}

/** The work that a row records, or nothing if it is only a reading. */
export function serviceNameOf(row: DataRow, sheet: Sheet): string | undefined {
  const {section, columns} = row.table;
  const kindCell = cellOf(row, 'kind');
  const job = cellOf(row, 'job');
  // In a list of jobs with no fuel in it, a cost is for work even if the job is left blank.
  const isPaidWork =
    columns.job !== undefined &&
    columns.fuel === undefined &&
    /[1-9]/.test(cellOf(row, 'cost'));
  if (!kindCell && !job && !section && !isPaidWork) return undefined;

  const kindName = sheet.categories.get(kindCell) ?? kindCell;
  const kind = plainWords(kindName) || section;
  if (SERVICE.test(kind))
    return (isOwnExport(row) ? job : readable(job)) || UNNAMED_SERVICE;

  // A sheet with a Type column and no other says what was done there.
  const name =
    columns.job === undefined && /\p{L}/u.test(kindName) ? kindName : job;
  const isWork =
    (name !== '' || isPaidWork) &&
    !NO_WORK.test(kind) &&
    !NO_WORK.test(plainWords(name)) &&
    !/[1-9]/.test(cellOf(row, 'fuel'));
  return isWork ? readable(name) || UNNAMED_SERVICE : undefined;
}
