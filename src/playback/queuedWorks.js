import difference from 'lodash/difference.js';
import { splitIntoWorks } from '../../protocol/works.js';

/** The movements that a feed has lined up behind the current one. What the listener added or moved is no part of a work. */
export function restOfWork({ items, index }) {
  const coming = items.slice(index + 1).filter(item => !item.pinned);
  const [work] = splitIntoWorks([items[index], ...coming]);
  return work.slice(1);
}

/** The `chosen` items, less the movements of any work that also has others among `items`. */
export function withoutPartialWorks(chosen, items) {
  const isChosen = new Set(chosen);
  const partial = splitIntoWorks(items.filter(item => !item.pinned)).filter(
    work => !work.every(item => isChosen.has(item)),
  );
  return difference(chosen, partial.flat());
}
