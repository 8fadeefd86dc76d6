import type {Place} from '@vms/core/api/places';
import type {Gazetteer, ZipArea} from './gazetteer';
import {keyOf, wordsOf} from './names';

const COUNTRY = /[\s,]+(?:u\.?s\.?a?|united states(?: of america)?)[\s.,]*$/i;
const ZIP = /(?:^|\D)(\d{5})(?:\s*\p{Pd}?\s*\d{4})?[\s.,]*$/u;
const MAX_STATE_WORDS = 3;

export interface FoundArea {
  place: Place;
  /** The text said more than this, such as a street. */
  isPartial: boolean;
}

interface FoundCity {
  areas: ZipArea[];
  isPartial: boolean;
}

function median(values: number[]): number {
  return values.sort((a, b) => a - b)[values.length >> 1] ?? NaN;
}

function placeOf(areas: ZipArea[], zip?: string): Place {
  return {
    lat: median(areas.map(({lat}) => lat)),
    lon: median(areas.map(({lon}) => lon)),
    precision: zip ? 'zip' : 'city',
    label: `${areas[0]?.city}, ${areas[0]?.state}${zip ? ` ${zip}` : ''}`,
    source: 'geonames',
  };
}

/** Reads "…, City, ST" from the end, with or without the commas. */
function cityWithState(
  {cities, states}: Gazetteer,
  text: string,
): FoundCity | undefined {
  const parts = text.split(/[,\n]/).map(wordsOf);
  const words = parts.flat();
  const partStarts = parts.map((_, at) => parts.slice(0, at).flat().length);
  // Without a comma or a house number, "Upper Denver" is no reason to answer Denver.
  const mayStartAt = (index: number): boolean =>
    partStarts.includes(index) || /^\d/.test(words[0] ?? '');

  for (let end = words.length - MAX_STATE_WORDS; end < words.length; end += 1) {
    const state = states.get(keyOf(words.slice(end)));
    for (let start = 0; state && start < end; start += 1) {
      const areas = cities
        .get(keyOf(words.slice(start, end)))
        ?.filter(area => area.state === state);
      if (areas?.length && mayStartAt(start))
        return {areas, isPartial: start > 0};
    }
  }
  return undefined;
}

function cityAlone(
  {cities, states}: Gazetteer,
  text: string,
): FoundCity | 'ambiguous' | undefined {
  const key = keyOf(wordsOf(text));
  // Someone who types "Oregon" does not mean the town in Illinois.
  const areas = cities
    .get(key)
    ?.filter(({state}) => state === (states.get(key) ?? state));
  if (!areas?.length) return undefined;
  const isInOneState = new Set(areas.map(({state}) => state)).size === 1;
  return isInOneState ? {areas, isPartial: false} : 'ambiguous';
}

/** The ZIP code or city that typed text ends with. */
export function findArea(
  gazetteer: Gazetteer,
  typed: string,
): FoundArea | 'ambiguous' | undefined {
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(COUNTRY, '');
  const ending = ZIP.exec(text);
  const zip = ending?.[1];
  const rest =
    ending && zip ? text.slice(0, text.indexOf(zip, ending.index)) : text;
  const city = cityWithState(gazetteer, rest) ?? cityAlone(gazetteer, rest);
  const named = city === 'ambiguous' ? undefined : city;

  const zipArea = zip && gazetteer.zips.get(zip);
  // A ZIP code in another state than the one typed is a slip of the finger.
  if (zipArea && (!named || named.areas[0]?.state === zipArea.state)) {
    const isPartial = named?.isPartial ?? (!city && wordsOf(rest).length > 1);
    return {place: placeOf([zipArea], zip), isPartial};
  }
  if (named) return {place: placeOf(named.areas), isPartial: named.isPartial};
  return city && 'ambiguous';
}
