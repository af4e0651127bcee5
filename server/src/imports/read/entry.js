import intersection from 'lodash/intersection.js';
import { DAY_MS } from '../../../../protocol/calendar.js';
import { WAVE_MOODS } from '../../../../protocol/rules/fields.js';
import { INTEGER_MAX } from '../../../../protocol/server.js';

const TEXT_MAX_CHARS = 2000;
const COUNT_MAX = 1_000_000;
// Last.fm dates a listen of unknown time in 1970.
const EARLIEST_MS = Date.UTC(1990, 0);
const CLOCK_SLACK_MS = DAY_MS;

export const text = value =>
  ['string', 'number'].includes(typeof value)
    ? String(value)
        .slice(0, TEXT_MAX_CHARS)
        .toWellFormed()
        .replaceAll('\0', '')
        .trim() || undefined
    : undefined;

const amount = (value, most) =>
  value >= 1 && value <= most ? Math.round(value) : undefined;

export const time = value =>
  value >= EARLIEST_MS && value <= Date.now() + CLOCK_SLACK_MS
    ? Math.round(value)
    : undefined;

export const keyOf = (source, subject, given) =>
  [
    source,
    subject,
    text(given.id),
    text(given.title),
    text(given.artist) ?? text(given.albumArtist) ?? text(given.name),
    text(given.album),
    text(given.path),
    text(given.mbid)?.toLowerCase(),
    amount(given.durationMs, INTEGER_MAX),
    amount(given.sizeBytes, Number.MAX_SAFE_INTEGER),
  ].join('\0');

/** One way in which a source names something. There are hundreds of thousands, so it keeps its names only as its key. */
export class Entry {
  constructor(source, subject, key) {
    this.source = source;
    this.subject = subject;
    this.key = key;
  }

  get names() {
    const [, , id, title, artist, album, path, mbid, length, size] = this.key
      .split('\0')
      .map(part => part || undefined);
    const [durationMs, sizeBytes] = [length, size].map(
      part => part && Number(part),
    );
    return { id, title, artist, album, path, mbid, durationMs, sizeBytes };
  }

  get isNamed() {
    const { id, title, artist, path, mbid } = this.names;
    return Boolean(
      (this.subject === 'artist' ? artist : title) ?? path ?? mbid ?? id,
    );
  }

  /** A listen that is only a time is kept as a number. */
  addListen(listen) {
    listen.at = time(listen.at);
    const kept =
      (!listen.kind && listen.heardMs === undefined && listen.at) || listen;
    if (this.heard) {
      this.heard.push(kept);
    } else {
      this.heard = [kept];
    }
  }

  get listens() {
    return (this.heard ?? []).map(kept =>
      typeof kept === 'number' ? { at: kept } : kept,
    );
  }
}

export function noteFacts(entry, record) {
  const marks = [
    ['liked', Boolean(record.liked), record.likedAt],
    ['rating', amount(record.rating, 100), record.ratedAt],
    ['resumeMs', amount(record.resumeMs, INTEGER_MAX), record.resumedAt],
    ['keptOut', Boolean(record.keptOut), record.keptOutAt],
    [
      'wrongMoods',
      record.wrongMoods && intersection(WAVE_MOODS, record.wrongMoods),
      record.correctedAt,
    ],
  ];
  for (const [field, value, at] of marks) {
    if (value) {
      entry.marks = { [field]: { value, at: time(at) }, ...entry.marks };
    }
  }
  const totals = {
    playCount: amount(record.playCount, COUNT_MAX),
    skipCount: amount(record.skipCount, COUNT_MAX),
    lastPlayedAt: time(record.lastPlayedAt),
  };
  for (const [field, value] of Object.entries(totals)) {
    if (value > (entry[field] ?? 0)) {
      entry[field] = value;
    }
  }
}
