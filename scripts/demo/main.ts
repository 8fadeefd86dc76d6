import {reportFailure, stopOnSignal} from '../../server/src/lib/lifecycle';
import {SAMPLE_ACCOUNTS, SAMPLE_PASSWORD} from './sampleAccounts';
import {startDemo} from './server';

await startDemo(process.env)
  .then(server => {
    stopOnSignal(server);
    console.log(`The demo is running at ${server.url}/demo (test money)`);
    const {driver, shop} = SAMPLE_ACCOUNTS;
    console.log(
      `Sample accounts: ${driver.email} and ${shop.email}, with the password "${SAMPLE_PASSWORD}"`,
    );
  })
  .catch(reportFailure);
