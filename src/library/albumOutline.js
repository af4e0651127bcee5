import escapeRegExp from 'lodash/escapeRegExp.js';
import { splitIntoWorks } from '../../protocol/works.js';

const LEADING_NUMBER = /^(?:[IVXL]+|\d+)[.:)]\s+/;

const discOf = track => track && (track.discNumber ?? 1);

/** An album's discs as `{ position, number, subtitle }`. One disc without a subtitle is not worth naming. */
export function discsOf({ tracks, discSubtitles = [] }) {
  const discs = tracks.flatMap((track, position) => {
    const number = discOf(track);
    return number === discOf(tracks[position - 1])
      ? []
      : {
          position,
          number,
          ...discSubtitles.find(disc => disc.number === number),
        };
  });
  return discs.length > 1 || discSubtitles.length > 0 ? discs : [];
}

/** "Largo", from its own tag or from "Quartet in D: II. Largo". Beside a movement's number, that is not said twice. */
export function movementTitle({ title, work, movement, movementNumber }) {
  const workFirst = new RegExp(`^${escapeRegExp(work)}\\s*[:,.–—-]\\s+`, 'i');
  const name = movement ?? title.replace(workFirst, '');
  return movementNumber ? name.replace(LEADING_NUMBER, '') : name;
}

/** The works among an album's tracks as `{ position, name, composers, tracks }`: two or more movements in a row. */
export const worksOf = tracks =>
  splitIntoWorks(tracks.map((track, position) => ({ track, position })))
    .filter(run => run.length > 1)
    .map(run => ({
      position: run[0].position,
      name: run[0].track.work,
      composers: run[0].track.composers ?? [],
      tracks: run.map(({ track }) => track),
    }));
