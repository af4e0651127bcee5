import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Token sign-in needs the secret itself, so a copy is kept that the database alone cannot open. */
export function createSecretCipher(serverKey) {
  const key = serverKey.derive('app secrets');
  return {
    /** Null while the server's key would not outlast a restart. */
    encrypt(secret) {
      if (!serverKey.isSaved) {
        return null;
      }
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(CIPHER, key, iv);
      const text = [cipher.update(secret), cipher.final()];
      return Buffer.concat([iv, ...text, cipher.getAuthTag()]);
    },

    /** Null where there is no copy, or it was made with another key. */
    decrypt(copy) {
      if (!copy) {
        return null;
      }
      const cipher = createDecipheriv(CIPHER, key, copy.subarray(0, IV_BYTES));
      cipher.setAuthTag(copy.subarray(-TAG_BYTES));
      const text = cipher.update(copy.subarray(IV_BYTES, -TAG_BYTES));
      try {
        return `${text}${cipher.final()}`;
      } catch {
        return null;
      }
    },
  };
}
