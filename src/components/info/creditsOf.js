import groupBy from 'lodash/groupBy.js';
import upperFirst from 'lodash/upperFirst.js';

const PRECISIONS = { 4: 'year', 7: 'month', 10: 'day' };

const linked = (names, screen, param) =>
  names.map(name => ({ name, screen, params: { [param]: name } }));
const plain = (...names) => names.map(name => ({ name }));

/** A track's details as `{ label, entries }`. An entry has a `name` and, where it has a page, a `screen` and `params`. */
export function creditsOf(t, track) {
  const credit = (key, entries) => ({ label: t(`credit.${key}`), entries });
  const day = text =>
    text && t(`tagDate.${PRECISIONS[text.length]}`, { date: new Date(text) });
  const firstDate = track.originalDate ?? track.date;
  const byRole = groupBy(track.performers, ({ role }) =>
    role ? upperFirst(role) : t('credit.performer'),
  );
  return [
    credit(
      'artist',
      track.artists.map(({ id, name }) => ({
        name,
        screen: 'Artist',
        params: { id },
      })),
    ),
    credit('composer', linked(track.composers, 'Composer', 'composer')),
    credit('work', linked([track.work], 'Work', 'work')),
    credit('movement', plain(track.movement)),
    credit('conductor', plain(...track.conductors)),
    ...Object.entries(byRole).map(([label, entries]) => ({ label, entries })),
    credit('label', linked(track.labels, 'Label', 'label')),
    credit('catalogNumber', plain(...track.catalogNumbers)),
    credit(
      'released',
      plain(day(track.date?.startsWith(firstDate) ? track.date : firstDate)),
    ),
    credit(
      'reissued',
      plain(
        track.originalYear &&
          track.year > track.originalYear &&
          day(track.date),
      ),
    ),
    credit('genre', linked(track.genres, 'Genre', 'genre')),
    credit('mood', plain(...track.moods)),
    credit('comment', plain(track.comment)),
  ].filter(({ entries }) => entries[0]?.name);
}
