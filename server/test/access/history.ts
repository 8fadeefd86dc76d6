import {addCar} from '../garage/support';

export default {
  async 'POST /vehicles/:id/imports'(server) {
    const {owner, path} = await addCar(server, 30_000);
    return {
      owner,
      path: `${path}/imports`,
      body: 'Date,Odometer (mi)\n2026-05-01,21000\n',
      headers: {'content-type': 'text/csv'},
    };
  },
  async 'GET /vehicles/:id/export'(server) {
    const {owner, path} = await addCar(server, 30_000);
    return {owner, path: `${path}/export`};
  },
};
