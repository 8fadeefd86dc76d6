import {expect, test} from 'vitest';
import {findArea} from '../../src/places/findArea';
import {loadGazetteer} from '../../src/places/gazetteer';

test('every place in the gazetteer is found by its own name, in its own state', async () => {
  const gazetteer = await loadGazetteer();
  const missed = [...gazetteer.zips]
    .flatMap(([zip, {city, state}]) => [
      {state, typed: `${city}, ${state}`},
      {state, typed: `${city} ${state} ${zip}`.toLowerCase()},
    ])
    .filter(({state, typed}) => {
      const {place, isPartial} = findArea(gazetteer, typed) ?? {};
      return isPartial || !place?.label.includes(`, ${state}`);
    });
  expect(gazetteer.zips.size).toBeGreaterThan(40_000);
  expect(missed).toEqual([]);
});
