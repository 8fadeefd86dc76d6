import {expect, test} from 'vitest';
import {
  helperAt,
  milesFrom,
  newSpot,
  strandedAt,
} from '../../server/test/support/roadside';
import {button, see, tap} from '../support/actions';
import {usePhones} from '../support/phones';
import {at, openNearbyRequests} from '../support/roadside';

const {server, openPhone} = usePhones();

test('check 9: of two helpers who accept, the first is the helper and the second sees "Already taken"', async () => {
  const spot = newSpot();
  const driver = await strandedAt(server, spot, {note: 'Blue van'});
  const [first, second] = await Promise.all(
    [2, 3].map(async miles => {
      const position = milesFrom(spot, miles);
      const helper = await helperAt(server, position);
      const phone = await openPhone({as: helper, ...at(position)});
      await openNearbyRequests(phone);
      await button(phone, /^Accept/).waitFor();
      return {id: helper.id, phone};
    }),
  );

  // The second phone's tap is held on its way until the first has won.
  let release;
  const released = new Promise(resolve => (release = resolve));
  await second.phone.route('**/accept', route =>
    released.then(() => route.continue()),
  );
  await tap(second.phone, /^Accept/);
  await tap(first.phone, /^Accept/);
  await see(first.phone, 'Blue van');
  release();

  await see(second.phone, 'Already taken');
  await see(second.phone, 'No requests nearby');
  expect(await second.phone.content()).not.toContain('Blue van');
  expect((await driver.status()).helper_id).toBe(first.id);
});
