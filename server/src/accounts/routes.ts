import {
  accountRefusals,
  changeProfile,
  readProfile,
  signIn,
  signOut,
  signUp,
} from '@vms/core/api/accounts';
import {DONE} from '@vms/core/api/fields';
import {processRateLimit} from '../http/rateLimit';
import {Refusal} from '../http/refusal';
import type {Router} from '../http/router';
import type {Services} from '../services';
import {changeUser, readUser} from './profile';
import {endSession} from './sessions';
import {guessLimiter, signInAs, userWithPassword} from './signIn';
import {createAccount} from './signUp';

export function accountRoutes(router: Router, services: Services): void {
  const signUpsPerAddress = processRateLimit({tries: 3_000, perSeconds: 600});
  const limitingGuesses = guessLimiter(services);

  router.on(signUp, async ({body, request}) => {
    await signUpsPerAddress.spend(request.ip);
    return signInAs(services, await createAccount(services, body));
  });

  router.on(signIn, async ({body: {email, password}, request}) => {
    const userId = await limitingGuesses(email, request.ip, () => {
      if (password === undefined) throw new Refusal(accountRefusals.wrong_code);
      return userWithPassword(services, email, password);
    });
    return signInAs(services, userId);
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
