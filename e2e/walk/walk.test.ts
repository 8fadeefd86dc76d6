import {afterAll, test} from 'vitest';
import {
  openMeteoAnswer,
  reply,
  startStandIn,
} from '../../server/test/support/standIn';
import {usePhones} from '../support/phones';
import {signingUp} from './arriving';
import {charging, paying, shopBooks} from './counter';
import {home, vehicles} from './driver';
import {roadside} from './roadside';

const weather = await startStandIn();
afterAll(weather.close);
// An offset that makes it about noon there, so that "tomorrow" holds whenever this runs.
const now = new Date();
weather.answer = reply(
  openMeteoAnswer(
    now.toISOString().slice(0, 10),
    (12 - now.getUTCHours()) * 3_600,
  ),
);
const phones = usePhones({env: {WEATHER_URL: weather.url}});

test.for([
  ['paying', paying],
  ['charging', charging],
  ['vehicles', vehicles],
  ['home', home],
  ['signing up', signingUp],
  ['roadside', roadside],
  // Last, since it moves the clock.
  ['shop books', shopBooks],
])(
  '%s: each screen holds in both themes and sizes, with large text and above a keyboard',
  {timeout: 360_000},
  ([, walk]) => walk(phones),
);
