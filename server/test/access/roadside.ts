import {assistAfter} from '../support/roadside';

const request =
  (who: string, suffix: string, steps?: string[]) => async server => {
    const scene = await assistAfter(server, steps);
    return {owner: scene[who], path: scene.path + suffix};
  };

export default {
  'GET /assists/:id': request('driver', ''),
  'POST /assists/:id/accept': request('helper', '/accept'),
  'POST /assists/:id/arrive': request('helper', '/arrive', ['accept']),
  'POST /assists/:id/resolve': request('helper', '/resolve', [
    'accept',
    'arrive',
  ]),
  'POST /assists/:id/withdraw': request('helper', '/withdraw', ['accept']),
  'POST /assists/:id/cancel': request('driver', '/cancel'),
};
