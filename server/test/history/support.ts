import {readHistoryFile} from '../../src/history/reader';

export const csv = (...lines: string[]) => `${lines.join('\n')}\n`;

export const readFile = (file, answers = {}, timeZone = 'America/Chicago') =>
  readHistoryFile(Buffer.from(file), answers, {today: '2027-01-06', timeZone});

/** Each entry as [day, miles], followed for a service by its name and cents. */
export async function rowsIn(...file) {
  const {entries} = await readFile(...file);
  return entries.map(({day, miles, work}) =>
    work ? [day, miles, work.service_type, work.cost_cents] : [day, miles],
  );
}

/** The body of the refusal that reading the file must end in. */
export const refusalOf = (...file) =>
  readFile(...file).then(
    () => Promise.reject(new Error('The file was read.')),
    refusal => refusal.body,
  );

export const upload = (car, file, query = '') =>
  car.owner.post(`${car.path}/imports?${query}`, file, {
    'content-type': 'text/csv',
  });
