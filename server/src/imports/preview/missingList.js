import { stringify } from 'csv-stringify/sync';
import { RATING_PER_STAR } from '../../../../protocol/marks.js';
import { findItemsLeft } from './previewQueries.js';

const COLUMNS = {
  Artist: item => item.artist,
  Album: item => (item.subject === 'album' ? item.title : item.album),
  Title: item => (item.subject === 'track' ? item.title : null),
  Plays: item => item.plays || null,
  Liked: item => (item.liked ? 'yes' : null),
  Stars: item => item.rating && item.rating / RATING_PER_STAR,
  Path: item => item.path,
};

// A spreadsheet would run "=A1", and make a number, date or truth value of "007", "4:44", "May 1" or "True".
const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
const NOT_READ_AS_TEXT = new RegExp(
  String.raw`^[=+\-@＝＋－＠]|^(true|false)$|^(?=.*\d)([\d\s.,:/%$€£()+e-]|\b${MONTH}\b|[ap]m)+$`,
  'i',
);
const FORMAT = {
  record_delimiter: 'windows',
  quoted_match: /[\r\n;\t]/,
  cast: { string: text => (NOT_READ_AS_TEXT.test(text) ? `'${text}` : text) },
};

/** What was not found, as CSV. Once an import is applied, that includes the unsure tracks that got no yes. */
export async function* missingList(db, { id, state }) {
  const verdicts = state === 'applied' ? ['missing', 'unsure'] : ['missing'];
  const cellsOf = item => Object.values(COLUMNS).map(cell => cell(item));
  // Without the byte-order mark, Excel reads UTF-8 as a code page.
  yield stringify([Object.keys(COLUMNS)], { ...FORMAT, bom: true });
  for await (const items of findItemsLeft(db, id, verdicts)) {
    yield stringify(items.map(cellsOf), FORMAT);
  }
}
