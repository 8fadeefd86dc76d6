import {expect, test} from 'vitest';
import {ok} from '../../server/test/support/client';
import {helperAt, milesFrom, newSpot} from '../../server/test/support/roadside';
import {button, openTab, screenshot, see, tap} from '../support/actions';
import {expectAccessible} from '../support/accessibility';
import {usePhones} from '../support/phones';
import {
  askForHelp,
  at,
  expectAlerts,
  openNearbyRequests,
  recordAlerts,
  turnOn,
} from '../support/roadside';

const {server, openPhone} = usePhones();

test('check 8: a helper with jumper cables 8 miles away sees a dead battery, and one 12 miles away does not', async () => {
  const spot = newSpot();
  const near = await server.driver();
  const nearPhone = await openPhone({
    as: near,
    ...at(milesFrom(spot, 8)),
    prepare: recordAlerts,
  });
  await openTab(nearPhone, 'Help');
  await tap(nearPhone, /^Helper settings/);
  await turnOn(nearPhone, 'switch', 'Help nearby drivers');
  await turnOn(nearPhone, 'checkbox', 'Jumper cables');
  await turnOn(nearPhone, 'switch', 'Available now');
  await expect
    .poll(() => ok(near.get('/helper-profile')), {timeout: 30_000})
    .toMatchObject({is_on_call: true, equipment: ['jumper_cables']});
  await expectAccessible(nearPhone);
  await screenshot(nearPhone, 'helper-settings');
  await tap(nearPhone, 'Back');
  await screenshot(nearPhone, 'help-tab');

  const farAway = milesFrom(spot, 12);
  const far = await helperAt(server, farAway);
  const driverPhone = await openPhone({as: await server.driver(), ...at(spot)});
  await askForHelp(driverPhone, 'Dead battery');
  await see(driverPhone, 'Looking for a helper');
  await see(driverPhone, '1 helper nearby');

  await expectAlerts(nearPhone, ['A driver nearby needs help']);
  await nearPhone.evaluate(() => window.lastAlert.onclick());
  await button(nearPhone, 'Accept: Dead battery, 8 mi').waitFor();
  await expectAccessible(nearPhone);
  await screenshot(nearPhone, 'nearby-requests');

  const farPhone = await openPhone({as: far, ...at(farAway)});
  await openNearbyRequests(farPhone);
  await see(farPhone, 'No requests nearby');
});
