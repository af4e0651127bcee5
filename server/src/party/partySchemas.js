import {
  array,
  boolean,
  integer,
  nullable,
  object,
  string,
} from '../http/schemas.js';
import { trackSchema } from '../library/librarySchemas.js';

const person = object({ id: string, username: string });

// What the host's wave plays has no entry id, and was added by nobody.
const entry = object({
  id: nullable(string),
  addedBy: nullable(person),
  track: object({
    id: string,
    title: string,
    artistName: string,
    albumTitle: string,
    artworkUrl: nullable(string),
  }),
});

export const partySchema = object({
  id: string,
  joinCode: string,
  active: boolean,
  host: person,
  hostDeviceId: string,
  hostDeviceName: string,
  peopleCount: integer,
  playing: nullable(entry),
  queue: array(entry),
  tracks: array(trackSchema),
});
