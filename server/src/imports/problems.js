import { GIGABYTE } from '../../../protocol/imports.js';
import { Refusal, badRequest } from '../errors.js';
import { text } from './read/entry.js';

// A refusal that a reader throws becomes the `problem` and `message` of its import.

export const tooLarge = message => new Refusal(413, 'too_large', message);

export const tooManyBytes = (what, most) =>
  tooLarge(`${what} is too large: the limit is ${most / GIGABYTE} GB`);

export const tooMany = (what, most) =>
  tooLarge(
    `This is too large: one import takes at most ${most.toLocaleString('en')} ${what}`,
  );

export const unknownKind = () =>
  badRequest(
    'This kind of file is unknown. Woodnote reads playlist files, Navidrome’s database and the exports of iTunes, Apple Music, Last.fm, ListenBrainz, Spotify and Woodnote',
    'unknown_kind',
  );

/** A parser's `cause` may quote bytes of the file that the database cannot store. */
export const damaged = (name, cause) =>
  badRequest(text(`${name} cannot be read: ${cause.slice(0, 300)}`), 'damaged');

export const INTERRUPTED = {
  code: 'interrupted',
  message: 'The work was interrupted, and nothing was changed. Try again',
};
