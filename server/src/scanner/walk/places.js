import once from 'lodash/once.js';
import uniqBy from 'lodash/uniqBy.js';
import { withParents } from '../../files/musicFiles.js';
import { groupBy } from '../../groupBy.js';
import { findPlaces, replacePlaces } from '../../library/placeQueries.js';
import { REASONS } from '../reasons.js';

const rootOf = folder => ({ link: '', target: folder.realRoot });

const digestOf = places =>
  places
    .map(({ link, target }) => `${link}\n${target}`)
    .sort()
    .join('\n');

/**
 * Keeps each place on the disks to one music folder: the one that lies there, or that
 * linked to it first. Otherwise a link would show one folder's music to another's members.
 */
export async function loadPlaces(db, folders) {
  const byFolder = groupBy(await findPlaces(db), ({ folderId }) => folderId);
  const placesOf = ({ id }) => byFolder.get(id) ?? [];

  return {
    /** Returns a test of whether a place outside `folder` is closed to its links. */
    closedTo(folder) {
      const others = once(() => {
        const targets = folders
          .filter(other => other !== folder)
          .flatMap(other => [rootOf(other), ...placesOf(other)])
          .map(({ target }) => target);
        const above = new Set();
        targets.forEach(each => withParents(each).forEach(above.add, above));
        return { taken: new Set(targets), above };
      });
      return target =>
        // Anyone at all can hear the demo.
        folder.kind === 'demo' ||
        others().above.has(target) ||
        withParents(target).some(place => others().taken.has(place));
    },

    /** A link that is broken or out of reach keeps its place, since its disk may return. */
    async save(folder, { linked, problems }) {
      const unreached = new Set(
        problems
          .filter(({ reason }) => reason !== REASONS.foreignLink)
          .map(({ path }) => path),
      );
      const isKept = ({ link }) =>
        link &&
        (folder.unavailableReason ||
          withParents(link).some(path => unreached.has(path)));
      const earlier = placesOf(folder);
      const places = uniqBy(
        [rootOf(folder), ...linked, ...earlier.filter(isKept)],
        'link',
      );
      if (digestOf(places) !== digestOf(earlier)) {
        byFolder.set(folder.id, places);
        await replacePlaces(db, folder.id, places);
      }
    },
  };
}
