import {ok} from '../../server/test/support/client';
import {
  helperAt,
  milesFrom,
  newSpot,
  strandedAt,
} from '../../server/test/support/roadside';
import {choose, openTab, see, tap} from '../support/actions';
import {at} from '../support/roadside';
import {LONG_NAME} from './people';
import {stopAt} from './stop';

export async function roadside({server, openPhone}) {
  const spot = newSpot();
  const me = await helperAt(server, spot, {display_name: LONG_NAME});
  const other = await helperAt(server, milesFrom(spot, 3), {
    display_name: 'Maximiliana-Wolfeschlegelsteinhausen Sample',
  });
  const phone = await openPhone({as: me, ...at(spot)});
  await openTab(phone, 'Help');
  await stopAt(phone, 'help', 'Get help');
  await tap(phone, /^Helper settings/);
  await stopAt(phone, 'helper-settings', phone.getByRole('checkbox'));
  await tap(phone, 'Back');

  await tap(phone, 'Get help');
  await phone.getByText(/^Pin at/).waitFor();
  await choose(phone, 'Dead battery');
  await stopAt(phone, 'get-help', 'Request help', 'Note (optional)');
  await tap(phone, 'Request help');
  await see(phone, 'Looking for a helper');
  const [request] = await other.nearby();
  await ok(other.post(`/assists/${request.id}/accept`));
  await see(phone, '3 mi away');
  await stopAt(phone, 'request', 'Cancel request');
  await tap(phone, 'Cancel request');
  await tap(phone, 'Cancel request');
  await tap(phone, 'Done');

  await strandedAt(server, milesFrom(spot, 2), {note: 'Blue van by the silo'});
  await tap(phone, /^Nearby requests/);
  await stopAt(phone, 'nearby', /^Accept/);
  await tap(phone, /^Accept/);
  await stopAt(phone, 'assist', 'Arrived');
}
