import { GIGABYTE, IMPORT_MAX } from '../../../protocol/imports.js';
import { Refusal, badRequest } from '../errors.js';
import { text } from './read/entry.js';

// A refusal that a reader throws becomes the `problem`, `message` and `values` of its import.

export const tooLarge = (message, values) =>
  new Refusal(413, 'too_large', message).with(values);

export function tooManyBytes(what, kind) {
  const max = IMPORT_MAX[kind] / GIGABYTE;
  return tooLarge(`${what} is too large: the limit is ${max} GB`, {
    kind,
    max,
  });
}

export const tooMany = (what, kind) =>
  tooLarge(
    `This is too large: one import takes at most ${IMPORT_MAX[kind].toLocaleString('en')} ${what}`,
    { kind, max: IMPORT_MAX[kind] },
  );

export const unknownKind = () =>
  badRequest(
    'This kind of file is unknown. Woodnote reads playlist files, Navidrome’s database and the exports of iTunes, Apple Music, Last.fm, ListenBrainz, Spotify and Woodnote',
    'unknown_kind',
  );

/** A parser's `cause` may quote bytes of the file that the database cannot store. */
export function damaged(fileName, cause) {
  const [name, detail] = [text(fileName), text(cause.slice(0, 300))];
  return badRequest(`${name} cannot be read: ${detail}`, 'damaged').with({
    name,
    detail,
  });
}

export const INTERRUPTED = {
  code: 'interrupted',
  message: 'The work was interrupted, and nothing was changed. Try again',
};
