import { createHash, randomInt } from 'node:crypto';

// No 0, O, 1, I or L, which people mistake for each other.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** A secret that a person can read aloud and type. */
export const createCode = length =>
  Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** For a code in a link, which lives for days: about 59 bits. */
export const LINK_CODE_LENGTH = 12;

/** What is stored in place of a token or a code. */
export const hashSecret = secret =>
  createHash('sha256').update(secret).digest();
