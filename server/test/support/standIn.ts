import {once} from 'node:events';
import {createServer} from 'node:http';

/** A loopback server in place of a read-only JSON service. Set `answer` to script it. */
export async function startStandIn() {
  const http = createServer((request, response) => {
    standIn.asked.push(new URL(request.url, standIn.url));
    standIn.answer(response);
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const standIn = {
    url: `http://127.0.0.1:${http.address().port}`,
    asked: [],
    answer: reply({}, 503),
    close() {
      http.closeAllConnections();
      http.close();
    },
  };
  return standIn;
}

export const reply =
  (body, status = 200) =>
  response =>
    response
      .writeHead(status, {'content-type': 'application/json'})
      .end(typeof body === 'string' ? body : JSON.stringify(body));

/** An answer in Open-Meteo's shape for five days from `firstDay`, with rain on the second. */
export function openMeteoAnswer(
  firstDay = '2027-01-06',
  utcOffsetSeconds = -25_200,
) {
  const time = [0, 1, 2, 3, 4].map(ahead =>
    new Date(Date.parse(firstDay) + ahead * 86_400_000)
      .toISOString()
      .slice(0, 10),
  );
  return {
    latitude: 39.69,
    longitude: -105.01,
    utc_offset_seconds: utcOffsetSeconds,
    current_units: {
      time: 'iso8601',
      temperature_2m: '°F',
      wind_speed_10m: 'mp/h',
    },
    current: {
      time: `${firstDay}T07:00`,
      interval: 900,
      temperature_2m: 41.4,
      apparent_temperature: 36.2,
      weather_code: 2,
      wind_speed_10m: 7.9,
    },
    daily: {
      time,
      weather_code: [2, 63, 3, 73, 0],
      temperature_2m_max: [52.1, 47.8, 44, 33.6, 40.2],
      temperature_2m_min: [35.3, 38, 33.9, 21.4, 19],
      precipitation_probability_max: [5, 80, 20, 65, 0],
      precipitation_sum: [0, 0.41, 0, 0.2, 0],
      wind_speed_10m_max: [11.2, 18, 9.6, 14.3, 6],
    },
  };
}
