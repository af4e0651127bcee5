import union from 'lodash/union.js';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { useLibrarySource } from './useLibrary.js';

const REVERSED = '-';
const TRACK_SORTS = [
  'title',
  'artist',
  'album',
  'year',
  'added',
  'rating',
  'plays',
  'length',
];

/**
 * The order last chosen for the list called `name`, or else the first of `allSorts`, among those
 * that work now. Choosing the same sort again turns it round.
 */
export function useSorting(name, allSorts) {
  const sorts = allSorts.filter(useLibrarySource().canSort);
  const saved = useListener().library.sorts;
  const chosen = useStore(saved, byList => byList[name]);
  const sort =
    sorts.find(each => [each, REVERSED + each].includes(chosen)) ?? sorts[0];
  const reverse = chosen === REVERSED + sort;
  return {
    sorts,
    lacksSome: sorts.length < allSorts.length,
    sort,
    reverse,
    choose: next =>
      saved.merge({
        [name]: next === sort && !reverse ? REVERSED + next : next,
      }),
  };
}

/** A useSorting with every order of tracks, behind those that suit the list best. */
export const useTrackSorting = (name, ...first) =>
  useSorting(name, union(first, TRACK_SORTS));

/** What a sorting adds to the query of a list. */
export const orderOf = ({ sort, reverse }) => ({
  sort,
  ...(reverse && { reverse }),
});
