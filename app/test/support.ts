import {httpClient} from '../src/service/http';

export const sampleUser = (id = 'driver-1') => ({
  id,
  role: 'driver',
  email: `${id}@example.com`,
  display_name: 'Sample Driver',
  time_zone: 'America/Chicago',
  vendor: null,
  test_money: true,
});

/** Answers the app's requests with `[status, data]`; a throw is a lost connection. Returns the requests. */
export function answerWith(answer) {
  const requests = [];
  httpClient.defaults.adapter = async config => {
    requests.push(config);
    const [status, data] = await answer(config);
    return {status, data, headers: {}, config};
  };
  return requests;
}

export const noAnswer = () => Promise.reject(new Error('Network Error'));
