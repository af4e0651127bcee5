import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
} from 'node:crypto';
import { claimAnswer, deleteOldAnswers, storeAnswer } from './answerQueries.js';
import { runPeriodically } from './runPeriodically.js';

const SWEEP_EVERY_MS = 60 * 60 * 1000;
const CIPHER = 'aes-256-ctr';
const IV_BYTES = 16;

/** The `headers` schema of a route that calls `runOnce`. */
export const idempotencyHeaders = {
  type: 'object',
  properties: {
    'idempotency-key': {
      type: 'string',
      minLength: 16,
      maxLength: 200,
      description: 'A random value that makes the request safe to send again',
    },
  },
};

function encrypt(secret, value) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, secret, iv);
  const text = JSON.stringify(value ?? null);
  return Buffer.concat([iv, cipher.update(text), cipher.final()]);
}

function decrypt(secret, bytes) {
  const cipher = createDecipheriv(CIPHER, secret, bytes.subarray(0, IV_BYTES));
  return JSON.parse(
    Buffer.concat([cipher.update(bytes.subarray(IV_BYTES)), cipher.final()]),
  );
}

/**
 * Runs `work(tx)` once for all copies of a request that share an Idempotency-Key, and gives
 * each its result. The result commits with the work, so a refusal or a crash keeps neither.
 */
export function runOnce(db, { headers, caller, method, url, body }, work) {
  const key = headers['idempotency-key'];
  if (!key) {
    return work(db);
  }
  // A result may hold a token or a reset code, so only the request itself can find and read it.
  const digest = createHmac('sha512', key)
    .update(JSON.stringify([caller?.userId, method, url, body]))
    .digest();
  const [id, secret] = [digest.subarray(0, 32), digest.subarray(32)];

  return db.transaction(async tx => {
    const stored = await claimAnswer(tx, id);
    if (stored) {
      return decrypt(secret, stored);
    }
    const result = await work(tx);
    await storeAnswer(tx, id, encrypt(secret, result));
    return result;
  });
}

export const sweepStoredAnswers = (api, { db }) =>
  runPeriodically(api, SWEEP_EVERY_MS, () => deleteOldAnswers(db));
