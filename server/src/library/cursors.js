import { crc32 } from 'node:zlib';
import { badRequest } from '../errors.js';

const FITS = {
  text: value => !value.includes('\0'),
  bigint: value =>
    /^-?\d+$/.test(value) && BigInt.asIntN(64, BigInt(value)) === BigInt(value),
};

/** Ties a place to its list. It need not be secret: a cursor opens nothing that the list does not. */
export function writeCursor(listName, place) {
  const text = JSON.stringify(place);
  return `${Buffer.from(text).toString('base64url')}.${crc32(listName + text).toString(36)}`;
}

function decode(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor.split('.')[0], 'base64url'));
  } catch {
    return null;
  }
}

/** The place that a cursor stands for. Refuses one that was altered, or made for another list. */
export function readCursor(listName, keys, cursor) {
  const place = decode(cursor);
  const fits =
    Array.isArray(place) &&
    keys.every(
      ({ type }, at) => typeof place[at] === 'string' && FITS[type](place[at]),
    );
  if (!fits || writeCursor(listName, place) !== cursor) {
    throw badRequest('This cursor does not belong to this list', 'bad_cursor');
  }
  return place;
}
