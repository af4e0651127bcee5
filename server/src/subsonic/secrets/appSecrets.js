import { APP_SECRETS_MAX } from '../../../../protocol/appSecrets.js';
import { createCode, hashSecret } from '../../accounts/codes.js';
import { lockUser } from '../../accounts/userQueries.js';
import { notifyDevices } from '../../database/notifyDevices.js';
import { badRequest, orNotFound, signInNeeded } from '../../errors.js';
import {
  deleteAppSecret,
  insertAppSecret,
  listAppSecrets,
} from '../../accounts/appSecretQueries.js';

// About 118 bits, since one overheard token lets anyone guess at it offline.
const SECRET_LENGTH = 24;

/** The answer holds the `secret`, which is never shown again. */
export const createAppSecret = (db, cipher, caller, name) =>
  db.transaction(async tx => {
    // A change of password holds the user too, so it cannot miss this secret.
    await lockUser(tx, caller.userId);
    if ((await listAppSecrets(tx, caller)).length >= APP_SECRETS_MAX) {
      throw badRequest(
        `You can connect at most ${APP_SECRETS_MAX} apps`,
        'too_many_app_secrets',
      );
    }
    const code = createCode(SECRET_LENGTH);
    const secret = code.toLowerCase().match(/.{4}/g).join('-');
    const created = await insertAppSecret(tx, caller, {
      name: name.trim(),
      hash: hashSecret(code),
      encrypted: cipher.encrypt(secret),
    });
    if (!created) {
      throw signInNeeded();
    }
    await notifyDevices(tx, 'appSecrets', caller);
    return { ...created, secret };
  });

export async function revokeAppSecret(db, caller, id) {
  orNotFound(await deleteAppSecret(db, caller, id), 'App');
  await notifyDevices(db, 'appSecrets', caller);
}
