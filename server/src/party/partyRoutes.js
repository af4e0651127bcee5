import { typedField } from '../accounts/accountSchemas.js';
import { createGuessLimit } from '../devices/screenCodes.js';
import { idempotencyHeaders, runOnce } from '../http/idempotency.js';
import {
  array,
  boolean,
  integer,
  libraryId,
  nullable,
  object,
  string,
} from '../http/schemas.js';
import { trackSchema } from '../library/librarySchemas.js';
import { addToParty } from './partyQueue.js';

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

const partySchema = object({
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

const response = { 200: object({ party: nullable(partySchema) }) };
const oneTrack = object({ trackId: libraryId });

export function registerPartyRoutes(api, { db, parties, queue }) {
  const limitGuesses = createGuessLimit(db, 'party-code');

  /** Each route answers with the caller's party as it then stands. */
  const route = (method, url, { access, act, ...schema }) =>
    api[method](url, {
      config: { access },
      schema: { ...schema, response },
      async handler(request) {
        await act?.(request);
        return { party: await parties.describe(request.caller) };
      },
    });

  route('get', '/party', { summary: 'Get the party that you are at, if any' });

  route('post', '/party', {
    summary: 'Host a party on this device, or move yours here',
    act: ({ caller }) => parties.host(caller),
  });

  route('delete', '/party', {
    summary: 'End your party',
    act: ({ caller }) => parties.end(caller),
  });

  route('post', '/party/join', {
    summary: 'Join a party by its code',
    access: 'ownDevice',
    body: object({ code: typedField }),
    act: ({ caller, sender, body }) =>
      limitGuesses({ caller, sender }, () => parties.join(caller, body.code)),
  });

  route('post', '/party/leave', {
    summary: 'Leave, with your waiting tracks',
    access: 'ownDevice',
    act: ({ caller }) => parties.leave(caller),
  });

  route('post', '/party/queue', {
    summary: 'Add a track',
    access: 'ownDevice',
    headers: idempotencyHeaders,
    body: oneTrack,
    act: request =>
      runOnce(db, request, tx =>
        addToParty(tx, request.caller, request.body.trackId),
      ),
  });

  route('delete', '/party/queue/:id', {
    summary: 'Remove a waiting track: your own, or as the host any',
    params: object({ id: libraryId }),
    act: ({ caller, params }) => queue.remove(caller, params.id),
  });

  route('post', '/party/queue/:id/restore', {
    summary: 'Put a track that you removed back in its place',
    params: object({ id: libraryId }),
    act: ({ caller, params }) => queue.restore(caller, params.id),
  });

  route('post', '/party/skip', {
    summary: 'As the host, skip from another device',
    body: oneTrack,
    act: ({ caller, body }) => queue.skip(caller, body.trackId),
  });

  route('put', '/party/playing', {
    summary: "As the host's device, say what is playing and what has played",
    body: object({
      trackId: libraryId,
      entryId: nullable(libraryId),
      playedEntryIds: array(libraryId, { maxItems: 1000 }),
    }),
    act: ({ caller, body }) => queue.notePlaying(caller, body),
  });
}
