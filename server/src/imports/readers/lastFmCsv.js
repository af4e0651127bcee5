import { pipeline } from 'node:stream/promises';
import { parse } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import mapValues from 'lodash/mapValues.js';
import { readingsOf } from '../read/writtenTime.js';

const DELIMITERS = [',', ';', '\t', '|'];
const LENIENT = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: 64 * 1024,
};
const HEADINGS = {
  artist: /^artist(name)?$/,
  album: /^album(name)?$/,
  title: /^(track(name)?|title)$/,
  mbid: /^trackmbid$/,
  uts: /^uts$/,
  time: /^(utctime|date)$/,
};
const HEADERLESS = { artist: 0, album: 1, title: 2, time: 3 };

function columnsHeadedBy(row) {
  const headings = row.map(cell => cell.toLowerCase().replace(/[^a-z]/g, ''));
  const columns = mapValues(HEADINGS, wanted =>
    headings.findIndex(one => wanted.test(one)),
  );
  const { artist, title, uts, time } = columns;
  return Math.min(artist, title, Math.max(uts, time)) >= 0 && columns;
}

/** A file's `delimiter`, its `columns`, and the `firstRow` of listens. A spreadsheet may have put more above that. */
function layoutOf({ start }) {
  for (const delimiter of DELIMITERS) {
    const rows = parseAtOnce(start, {
      ...LENIENT,
      delimiter,
      skip_records_with_error: true,
    });
    const header = rows.findIndex(columnsHeadedBy);
    if (header >= 0) {
      return {
        delimiter,
        columns: columnsHeadedBy(rows[header]),
        firstRow: header + 2,
      };
    }
    const dated = rows.findIndex(row => {
      const [time = '', ...beyond] = row.slice(HEADERLESS.time);
      return (
        readingsOf(time.trim()).length > 0 && beyond.join('').trim() === ''
      );
    });
    if (dated >= 0) {
      return { delimiter, columns: HEADERLESS, firstRow: dated + 1 };
    }
  }
}

/** Nothing where a spreadsheet has rounded it to "1.61497E+09". The written time is then the better one. */
function fromUnixSeconds(text) {
  const digits = text.replace(/[.,]0{1,2}$|[\s.,'’]/g, '');
  return /^\d+$/.test(digits) ? [['any', 1000 * digits]] : undefined;
}

/** Whether the day or the month comes first is settled by any date that can be read only one way. */
function createListenAdder(add) {
  const orders = new Set();
  const waiting = [];
  return {
    add(track, readings, where) {
      const [[order, at], [, otherAt] = readings[0]] = readings;
      if (at !== otherAt) {
        waiting.push({
          track,
          ...Object.fromEntries(readings),
          where: waiting[0] ? null : where(),
        });
        return;
      }
      if (readings.length === 1 && order !== 'any') {
        orders.add(order);
      }
      add({ track, listen: { at } });
    },
    finish() {
      const [order] = orders;
      if (waiting.length > 0 && orders.size !== 1) {
        throw new Error(
          `${waiting[0].where} may have the day or the month first. Bring the file as it was exported, or write its times like 2021-03-05 18:40`,
        );
      }
      waiting.forEach(row =>
        add({ track: row.track, listen: { at: row[order] } }),
      );
    },
  };
}

async function readListens(file, add) {
  const { delimiter, columns, firstRow } = layoutOf(file);
  const listens = createListenAdder(add);
  let rowNumber = firstRow - 1;

  function onRow(row) {
    rowNumber += 1;
    const { uts, time, ...track } = mapValues(
      columns,
      at => row[at]?.trim() ?? '',
    );
    const readings = fromUnixSeconds(uts ?? '') ?? readingsOf(time);
    const where = () => `“${time || uts}” in row ${rowNumber}`;
    if (readings.length > 0) {
      listens.add(track, readings, where);
    } else if ((time || uts) && track.title && !columnsHeadedBy(row)) {
      throw new Error(`${where()} is not a date with a time`);
    }
  }

  const parser = parse({ ...LENIENT, delimiter, from: firstRow });
  await pipeline(file.text(), parser, async rows => {
    for await (const row of rows) {
      onRow(row);
    }
  });
  listens.finish();
}

export const lastFmCsv = {
  source: 'lastfm',
  recognises: layoutOf,
  isWhole: true,
  read: ({ files: [file], add }) => readListens(file, add),
};
