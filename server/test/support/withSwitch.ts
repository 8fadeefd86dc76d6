import {afterAll, afterEach, beforeAll} from 'vitest';
import {createLog} from '../../src/log';
import {testClock} from './clock';
import {useTestServer} from './server';
import {startSwitchStandIn} from './switchStandIn';

/** A server whose cards go through the stand-in switch, which is `server.cardSwitch`. */
export function useServerWithSwitch(moreEnv = {}) {
  const clock = testClock();
  let cardSwitch;
  const server = useTestServer(async () => {
    cardSwitch = await startSwitchStandIn(clock);
    const env = {...cardSwitch.env, ...moreEnv};
    return {clock, env, log: createLog('error')};
  });
  beforeAll(() => void Object.assign(server, {cardSwitch}));
  afterEach(() => void (cardSwitch.fault = undefined));
  afterAll(() => cardSwitch.close());
  return server;
}
