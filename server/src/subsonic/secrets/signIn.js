import { hash, timingSafeEqual } from 'node:crypto';
import { tidyCode, usernameKey } from '../../../../protocol/accounts.js';
import { hashSecret } from '../../accounts/codes.js';
import { createSenderThrottle } from '../../accounts/senderLimits.js';
import { notifyDevices } from '../../database/notifyDevices.js';
import { Refusal } from '../../errors.js';
import {
  findCallerBySecretHash,
  findCallersByUsername,
  saveLastUse,
} from '../../accounts/appSecretQueries.js';

const FAILURES = { name: 'app-secret', attempts: 30, minutes: 15 };
const WHERE = 'made in Woodnote under Settings, Other apps';

const wrongLogin = () =>
  new Refusal(
    401,
    'wrong_login',
    `Wrong username or password. The password here is a secret ${WHERE}`,
  );
const wrongKey = () =>
  new Refusal(401, 'wrong_key', `Wrong API key. It is a secret ${WHERE}`);
const tokenUnsupported = () =>
  new Refusal(
    401,
    'token_unsupported',
    "The server lacks the key to check this token. Make a new secret, or turn on this app's legacy sign-in",
  );
const mixedSignIns = () =>
  new Refusal(400, 'mixed_sign_ins', 'Sign in in one way only');

const findBySecret = (db, typed) =>
  findCallerBySecretHash(db, hashSecret(tidyCode(typed)));

async function withApiKey({ db }, params) {
  const found = await findBySecret(db, params.text('apiKey'));
  if (!found) {
    throw wrongKey();
  }
  return found;
}

async function withPassword({ db }, params) {
  const username = params.text('u');
  // Supersonic tries an empty password first, and expects to hear that it is wrong.
  const sent = params.has('p') ? params.text('p', '') : params.text('p');
  const found = await findBySecret(
    db,
    sent.startsWith('enc:') ? String(Buffer.from(sent.slice(4), 'hex')) : sent,
  );
  if (!found || usernameKey(found.username) !== usernameKey(username)) {
    throw wrongLogin();
  }
  return found;
}

async function withToken({ db, cipher }, params) {
  const sent = hashSecret(params.text('t').toLowerCase());
  const salt = params.text('s');
  const matches = typed =>
    timingSafeEqual(sent, hashSecret(hash('md5', typed + salt)));
  let refusal = wrongLogin;
  for (const found of await findCallersByUsername(db, params.text('u'))) {
    const secret = cipher.decrypt(found.encrypted);
    if (!secret) {
      refusal = tokenUnsupported;
    } else if ([secret, secret.replaceAll('-', '')].some(matches)) {
      return found;
    }
  }
  throw refusal();
}

function wayOfSigningIn(params) {
  const sends = name => params.list(name).length > 0;
  const isMixed = sends('apiKey')
    ? ['u', 'p', 't', 's'].some(sends)
    : ['p', 't'].every(sends);
  if (isMixed) {
    throw mixedSignIns();
  }
  if (sends('apiKey')) {
    return withApiKey;
  }
  return sends('t') ? withToken : withPassword;
}

/** Gives the caller that Woodnote's rules take, with its `appSecretId` and `appName`. */
export function createSignIn({ db, cipher }) {
  const failures = createSenderThrottle(db, FAILURES);

  return async function signIn(request, params) {
    // A right secret always gets in, or one revoked app would lock its whole household out.
    async function countFailure(error) {
      if (error.status === 401) {
        await failures.count(request.sender);
      }
      throw error;
    }
    const { encrypted, lastUseDue, ...caller } = await wayOfSigningIn(params)(
      { db, cipher },
      params,
    ).catch(countFailure);
    if (lastUseDue) {
      await saveLastUse(db, caller.appSecretId);
      await notifyDevices(db, 'appSecrets', caller);
    }
    return caller;
  };
}
