import {makePayout, makeSale} from '../support/books';
import {ok} from '../support/client';

const ownPayout = (ending: string) => async server => {
  const {shop, payout} = await makePayout(server);
  return {owner: shop, path: `/payouts/${payout.id}${ending}`};
};

export default {
  async 'POST /payments/:id/refunds'(server) {
    const {shop, payment} = await makeSale(server);
    return {owner: shop, path: `/payments/${payment.id}/refunds`, body: {}};
  },
  async 'POST /disputes'(server) {
    const {driver, payment} = await makeSale(server);
    const body = {txn_id: payment.id, reason: 'Not my car'};
    return {owner: driver, path: '/disputes', body};
  },
  async 'POST /disputes/:id/withdraw'(server) {
    const {driver, dispute} = await makeSale(server);
    const {id} = await ok(dispute());
    return {owner: driver, path: `/disputes/${id}/withdraw`};
  },
  'GET /payouts/:id': ownPayout(''),
  'GET /payouts/:id/payments': ownPayout('/payments'),
};
