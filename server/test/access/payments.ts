import {ok} from '../support/client';

export default {
  async 'DELETE /pay-tokens/:id'(server) {
    const owner = await server.driver();
    const {id} = await ok(owner.post('/pay-tokens'));
    return {owner, path: `/pay-tokens/${id}`};
  },
  async 'GET /payments/:id'(server) {
    const owner = await server.driver({balanceCents: 1_000});
    const {id} = await (await server.shop()).sellTo(owner, 500);
    return {owner, path: `/payments/${id}`};
  },
};
