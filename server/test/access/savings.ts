import {addLines, THIRTY_A_MONTH} from '../support/savings';

export default {
  async 'PATCH /plan/lines/:id'(server) {
    const owner = await server.driver();
    const {intervals} = await addLines(server, owner, THIRTY_A_MONTH);
    const path = `/plan/lines/${intervals[0].id}`;
    return {owner, path, body: {due_on: '2027-09-01'}};
  },
};
