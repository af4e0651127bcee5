import chunk from 'lodash/chunk.js';
import PQueue from 'p-queue';
import { liesWithin } from '../../files/musicFiles.js';
import { REASONS } from '../reasons.js';

const DIRECTORIES_PER_TASK = 64;
const TASKS_AT_ONCE = 8;

const stalledListing = ({ path }) => ({
  subdirectories: [],
  links: [],
  exits: [],
  problems: [{ path, reason: REASONS.stalled }],
  audioCount: 0,
});

/**
 * Visits every directory of a music folder, and hands those with music or
 * playlists to `onDirectory`, which it waits for. Resolves with the `problems`
 * of what could not be listed, and the places outside that are `linked` to.
 */
export async function walkFolder({
  workers,
  folder,
  signatures,
  snapshot,
  isClosed,
  onDirectory,
}) {
  const problems = [];
  const links = [];
  const linked = [];

  const list = places =>
    workers.map('listDirectory', {
      folder,
      items: places.map(place => ({
        ...place,
        knownSignature: signatures.get(place.path),
        cutoffMs: snapshot.cutoffMs(),
      })),
      whenStalled: stalledListing,
    });

  async function withoutClosedLinks(place, listing) {
    const closed = listing.exits
      .filter(({ target, names }) => isClosed(target) || isClosed(names))
      .map(({ link }) => link);
    if (closed.length === 0) {
      return listing;
    }
    const closedLinks = new Set([...(place.closedLinks ?? []), ...closed]);
    const stricter = { ...place, closedLinks };
    return withoutClosedLinks(stricter, ...(await list([stricter])));
  }

  async function listSome(places) {
    const listings = await list(places);
    for (const [index, place] of places.entries()) {
      const listing = await withoutClosedLinks(place, listings[index]);
      const { signature, files, audioCount } = listing;
      snapshot.add(listing);
      problems.push(...listing.problems);
      links.push(...listing.links);
      linked.push(...listing.exits);
      if (signature) {
        await onDirectory({ path: place.path, signature, files, audioCount });
      }
    }
    return listings.flatMap(listing => listing.subdirectories);
  }

  const tasks = new PQueue({ concurrency: TASKS_AT_ONCE });
  const visit = places =>
    Promise.all(
      chunk(places, DIRECTORIES_PER_TASK).map(run =>
        tasks.add(() => listSome(run)).then(visit),
      ),
    );

  // Links come last and in a fixed order, so the same one of two wins every time.
  const followed = [];
  function takeNewLinks() {
    const waiting = links
      .splice(0)
      .sort(
        (one, other) =>
          one.target.length - other.target.length ||
          (one.path < other.path ? -1 : 1),
      );
    const paths = [];
    for (const { path, target } of waiting) {
      if (!followed.some(earlier => liesWithin(earlier, target))) {
        followed.push(target);
        paths.push(path);
      }
    }
    return paths;
  }

  for (let paths = ['']; paths.length > 0; paths = takeNewLinks()) {
    await visit(paths.map(path => ({ path })));
  }
  return { problems, linked };
}
