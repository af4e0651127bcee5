import { HOST_STATES } from '../../../protocol/party.js';
import {
  array,
  boolean,
  integer,
  nullable,
  object,
  oneOf,
  string,
} from '../http/schemas.js';
import { trackSchema } from '../library/librarySchemas.js';

const named = { id: string, username: string };
const people = array(object({ ...named, isVisitor: boolean }));

export const shownTrackSchema = object({
  id: string,
  title: string,
  artistName: string,
  albumTitle: string,
  durationMs: integer,
  artworkUrl: nullable(string),
});

// What the host's wave plays has no entry id, and was added by nobody.
const entry = {
  id: nullable(string),
  addedBy: nullable(object(named)),
  track: shownTrackSchema,
};

const onceAdmitted = {
  hostDeviceName: string,
  hostState: oneOf(HOST_STATES),
  people,
  peopleCount: integer,
  playing: nullable(
    object({ ...entry, positionMs: integer, levels: array(integer) }),
  ),
  queue: array(object({ ...entry, votes: integer, round: integer })),
};

const forMembers = {
  joinCode: string,
  hostDeviceId: string,
  tracks: array(trackSchema),
};

const forHost = {
  canSkip: boolean,
  visitors: nullable(
    object({ link: string, folderIds: array(string), waiting: people }),
  ),
};

export const partySchema = object(
  {
    id: string,
    active: boolean,
    host: object(named),
    isAdmitted: boolean,
    votedFor: array(string),
  },
  { ...onceAdmitted, ...forMembers, ...forHost },
);
