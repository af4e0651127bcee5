import { TRANSFER_ITEMS_MAX } from '../../../protocol/devices.js';
import {
  array,
  boolean,
  integer,
  libraryId,
  nullable,
  number,
  object,
  string,
  text,
  uuid,
} from '../http/schemas.js';
import { claimFields } from './deviceSchemas.js';
import { atLeast } from './relay.js';

const REMOTES_MAX = 100;
/** Long enough for one close look at whether the device is still there. */
const CHECK_MS = 1500;

const anything = atLeast({});
const shownTrack = atLeast({
  id: libraryId,
  title: string,
  artistName: string,
  durationMs: number,
});
const queuePart = {
  anyOf: [
    array(integer, { minItems: 2, maxItems: 2 }),
    atLeast({ id: integer, trackId: libraryId }),
  ],
};

/** Passes on the messages by which one of a user's devices controls another. */
export function relayRemoteControl(relay) {
  relay('remoteWatch', {
    fields: { isWatching: boolean },
    isPrivileged: true,
    watchMs: CHECK_MS,
  });
  relay('remoteCommands', {
    fields: { commands: array(atLeast({ id: text(100), name: text(50) })) },
    isPrivileged: true,
  });
  relay('giveWay', { fields: claimFields, isPrivileged: true });
  relay('remoteReport', {
    fields: {
      to: array(uuid, { maxItems: REMOTES_MAX, uniqueItems: true }),
      isWhole: boolean,
      answered: anything,
      state: atLeast({ status: string, wantsSound: boolean }),
      position: object({ positionMs: number }, { bufferedMs: number }),
      volume: atLeast({ volume: number, muted: boolean }),
      sleep: nullable(anything),
    },
    optional: {
      blend: nullable(object({ kind: text(20), fromMs: number, toMs: number })),
      queue: atLeast({
        parts: array(queuePart, { maxItems: TRANSFER_ITEMS_MAX }),
        tracks: array(shownTrack, { maxItems: 2 }),
      }),
    },
  });
  relay('remoteToast', {
    fields: { text: text(100), canUndo: boolean },
    optional: { values: anything, verb: text(100) },
  });
}
