import { joinFacts } from '../../i18n/joinFacts.js';

/** "Last.fm · scrobbles.csv". A file's source is known only once it has been read. */
export const importTitle = (t, { source, name }) =>
  joinFacts(source && t(`sourceNames.${source}`), name);
