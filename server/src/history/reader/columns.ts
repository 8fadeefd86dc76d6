import type {DistanceUnit} from '@vms/core/api/history';
import {plainWords} from './words';

/**
 * What a column can mean, with the names that say so, surest first. A column gets the
 * first meaning that wants it, so "Service date" is a date before it is a job.
 */
const MEANINGS = {
  date: [
    /^(date|data|datum|fecha|dato|paivamaara)$/,
    /^(?!.*\b(added|created|updated|modified)\b).*\b(date|datetime|datum|fecha)\b/,
    /^(day|when|tag|dia|timestamp|(logged|read|done|recorded|serviced|filled) (at|on))$/,
    /\bdate\b|^(time|created at)$/,
  ],
  odometer: [
    /\b(odo|odom|odometer|odometre|h?odometro|kilometerstand|km ?stand|tacho(stand)?|compteur|contachilometri)\b/,
    /\b(mile?age|kilometrage|kilometraje|quilometragem|chilometraggio|reading|clock|meter)\b/,
    /^(total|current|end|ending|car|vehicle) (miles|kms?|kilomet(er|re)s|distance)$/,
    /^(miles|mi|kms?|kilomet(er|re|ro)s?)( (at|on|when) .*)?$/,
  ],
  cost: [
    /^(total (cost|price|amount)|costo total|coste total)\b/,
    /^((service|repair) )?(cost|costs|total|amount|paid|kosten|betrag|costo|coste|cout|montant|valor)\b(?! (type|title|categor|per|mi|km))/,
    /^(price|preis|precio|prix)\b(?! (per|l|gal))/,
  ],
  job: [
    /^(sub service types?|type of service|tipo de servi[cz]i?o|cost title)$/,
    /^(services?|work|job|repairs?|maintenance)( (done|performed|name|item|description))?$/,
    /^(service|maintenance|repair) type$/,
    /^(description|title|task|item|what|beschreibung|descripcion|servicio|entretien|wartung)$/,
  ],
  kind: [/^((entry|record|service|cost) )?(type|kind|category)( id)?$/],
  fuel: [
    /^(gallons|gal|litres|liters|liter|litros|volume|volumen)\b|^fuel (amount|l|lit|gal|us|uk)/,
  ],
  note: [
    /^(notes?|comments?|remarks?|memo|details|notas?|notiz|notizen|bemerkung)\b/,
  ],
  shop: [
    /^(shop|garage|workshop|vendor|mechanic|dealer|local service|service cent(er|re))( name)?$/,
  ],
  car: [
    /^(car|vehicle|auto|truck|fahrzeug|vehiculo|vehicule|voiture|coche)( name)?$/,
    /^((car|vehicle) id|(licen[cs]e |number )?plate|reg|registration|vin|nickname)$/,
    /^((car|vehicle) )?model$/,
  ],
  unit: [/^((distance|odometer|odo|mileage) )?units?$/],
  newDial: [/^new dial mi$/],
  template: [/^is template$/],
  income: [/^is income$/],
} satisfies Record<string, RegExp[]>;

export type Meaning = keyof typeof MEANINGS;
export type Columns = Partial<Record<Meaning, number>>;

/** These speak of another time, or of a distance that is not the total. */
const NOT_THIS_ROW =
  /\b(remind(er)?|repeat|next|due|expiry|initial|previous|prev|since|trip|driven|interval|format|per|mpg|km l)\b/;
const SECOND_BEST = /\b(start|starting|begin|beginning)\b/;
const NOT_A_FIGURE = /\b(units?|notes?|type)\b/;
const MAX_NAME_LENGTH = 60;

const MILES = /\b(mi|miles?|millas|meilen|mpg)\b/;
const KILOMETRES = /\b(kms?|100km|kmpl|kilomet\w+|quilomet\w+|chilomet\w+)\b/;

function findColumn(
  names: string[],
  meaning: Meaning,
  taken: number[],
): number | undefined {
  const fits = (name: string, index: number): boolean =>
    !taken.includes(index) &&
    !NOT_THIS_ROW.test(name) &&
    !(meaning === 'odometer' && NOT_A_FIGURE.test(name));
  for (const allowSecondBest of [false, true]) {
    for (const pattern of MEANINGS[meaning]) {
      const found = names.findIndex(
        (name, index) =>
          pattern.test(name) &&
          fits(name, index) &&
          (allowSecondBest || !SECOND_BEST.test(name)),
      );
      if (found >= 0) return found;
    }
  }
  return undefined;
}

const startsAsFigure = (cell: string): boolean =>
  /^[$€£]?\d[\d.,/ -]/.test(cell);

/** The columns of a header row: one that names a date and an odometer, and holds no data. */
export function matchColumns(cells: string[]): Columns | undefined {
  if (cells.length < 2 || cells.filter(startsAsFigure).length > 1)
    return undefined;
  const names = cells.map(cell =>
    cell.length > MAX_NAME_LENGTH || startsAsFigure(cell)
      ? ''
      : plainWords(cell.replace(/\(optional\)/i, '')),
  );
  const columns: Columns = {};
  for (const meaning of Object.keys(MEANINGS) as Meaning[]) {
    const index = findColumn(names, meaning, Object.values(columns));
    if (index !== undefined) columns[meaning] = index;
    else if (meaning === 'date' || meaning === 'odometer') return undefined;
  }
  return columns;
}

/** The unit that some names or values mention, if they agree. "Mileage" names none. */
export function unitNamedIn(...texts: string[]): DistanceUnit | undefined {
  const words = plainWords(texts.join(' '));
  const [miles, kilometres] = [MILES.test(words), KILOMETRES.test(words)];
  if (miles === kilometres) return undefined;
  return miles ? 'mi' : 'km';
}
