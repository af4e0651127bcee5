import upperFirst from 'lodash/upperFirst.js';
import { MOODS } from '../../../protocol/wave.js';
import { notFound } from '../errors.js';
import { libraryId, uuid } from '../http/schemas.js';

const idsLike = (prefix, { pattern }) => ({
  prefix,
  shape: new RegExp(pattern),
});

// One parameter takes ids of several kinds. None may hold a colon, where bonob splits them.
const KINDS = {
  track: idsLike('tr-', libraryId),
  album: idsLike('al-', libraryId),
  artist: idsLike('ar-', libraryId),
  playlist: idsLike('pl-', uuid),
  wave: idsLike('wv-', { pattern: `^(${MOODS.join('|')})$|${uuid.pattern}` }),
  cover: idsLike('co-', { pattern: '^[1-9][0-9]{0,17}-.+$' }),
};

export const writeId = (kind, id) => KINDS[kind].prefix + id;

/** The `{ kind, id }` that an app's id stands for. It is not found unless it is of one of `kinds`. */
export function readId(text, kinds) {
  for (const kind of kinds) {
    const { prefix, shape } = KINDS[kind];
    const id = text.slice(prefix.length);
    if (text.startsWith(prefix) && shape.test(id)) {
      return { kind, id };
    }
  }
  throw notFound(kinds.length === 1 ? upperFirst(kinds[0]) : 'Item');
}

/** Apps keep a cover by its id for good, so the id changes with the picture. */
export const coverArtOf = ({ artworkId, artworkRevision } = {}) =>
  artworkId && writeId('cover', `${artworkId}-${artworkRevision}`);

export function artworkOfCover(coverArt) {
  const { id } = readId(coverArt, ['cover']);
  const [artworkId, artworkRevision] = id.split(/-(.+)/);
  return { artworkId, artworkRevision };
}
