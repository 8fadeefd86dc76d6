import {
  changeProfile,
  proveEmail,
  readProfile,
  sendSignInCode,
  signIn,
  signOut,
  signUp,
} from '@vms/core/api/accounts';
import {DONE} from '@vms/core/api/fields';
import {processRateLimit} from '../http/rateLimit';
import type {Router} from '../http/router';
import type {Services} from '../services';
import {codeSender} from './emailedCodes';
import {proveOwnEmail, signInWithCode} from './emailProof';
import {changeUser, readUser} from './profile';
import {endSession, startSession} from './sessions';
import {guessLimiter, signedInReply, signInWithPassword} from './signIn';
import {createAccount} from './signUp';

export function accountRoutes(router: Router, services: Services): void {
  const signUpsPerAddress = processRateLimit({tries: 3_000, perSeconds: 600});
  const limitingGuesses = guessLimiter(services);
  const sendCode = codeSender(services);

  router.on(signUp, async ({body, request}) => {
    await signUpsPerAddress.spend(request.ip);
    const userId = await createAccount(services, body);
    const token = await startSession(services.db, userId, services.clock.now());
    return signedInReply(services, {userId, token});
  });

  router.on(signIn, async ({body, request}) => {
    const {email, password = '', code, new_password} = body;
    const guess = {email, address: request.ip, isCode: code !== undefined};
    const session = await limitingGuesses(guess, () =>
      code === undefined
        ? signInWithPassword(services, email, password)
        : signInWithCode(services, email, code, new_password),
    );
    return signedInReply(services, session);
  });

  router.on(sendSignInCode, async ({body, request}) => {
    await sendCode(body.email, request.ip);
    return DONE;
  });

  router.on(proveEmail, async ({caller, body, request}) => {
    const {email} = await readUser(services, caller.id);
    await limitingGuesses({email, address: request.ip, isCode: true}, () =>
      proveOwnEmail(services, caller, email, body.code),
    );
    return readUser(services, caller.id);
  });

  router.on(signOut, async ({caller}) => {
    await endSession(services.db, caller.session_id);
    return DONE;
  });

  router.on(readProfile, ({caller}) => readUser(services, caller.id));
  router.on(changeProfile, ({caller, body}) =>
    changeUser(services, caller.id, body),
  );
}
