import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { forEachInJson, startsWithKeys } from '../read/json.js';

const LOVED = 1;

/** Older exports are one array, and newer ones have a row on each line. */
async function forEachRow(file, onRow) {
  if (file.start.startsWith('[')) {
    return forEachInJson(file, ['$.*'], onRow);
  }
  for await (const line of createInterface(Readable.from(file.text()))) {
    if (line.trim() !== '') {
      onRow(JSON.parse(line));
    }
  }
}

function trackOf(metadata) {
  const info = metadata.additional_info ?? {};
  return {
    title: metadata.track_name,
    artist: metadata.artist_name,
    album: metadata.release_name,
    durationMs: info.duration_ms ?? info.duration * 1000,
    mbid: info.recording_mbid ?? metadata.mbid_mapping?.recording_mbid,
  };
}

const idsOf = ({ track_metadata: metadata, ...row }) =>
  [row, metadata, metadata?.additional_info, metadata?.mbid_mapping]
    .flatMap(part => [part?.recording_msid, part?.recording_mbid])
    .filter(Boolean);

const isFeedback = file => startsWithKeys(file, ['score', 'recording_m[bs]id']);

export const listenBrainz = {
  source: 'listenbrainz',
  recognises: file =>
    startsWithKeys(file, ['listened_at', 'track_metadata']) || isFeedback(file),

  /** Feedback has only ids, so it is read first, and gets its names from the listens. */
  async read({ files, add }) {
    const loves = new Map();
    function onRow(row) {
      if (row.score === LOVED) {
        const love = {
          track: { mbid: row.recording_mbid },
          liked: true,
          likedAt: row.created * 1000,
        };
        idsOf(row).forEach(id => loves.set(id, love));
      } else if ('listened_at' in row) {
        const track = trackOf(row.track_metadata ?? {});
        add({ track, listen: { at: row.listened_at * 1000 } });
        for (const id of loves.size > 0 ? idsOf(row) : []) {
          Object.assign(loves.get(id) ?? {}, { track });
        }
      }
    }
    for (const file of files.toSorted(
      (one, other) => isFeedback(other) - isFeedback(one),
    )) {
      await forEachRow(file, onRow);
    }
    new Set(loves.values()).forEach(love => add(love));
  },
};
