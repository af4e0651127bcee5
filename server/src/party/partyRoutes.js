import { DAY_MS } from '../../../protocol/calendar.js';
import { REPORTED_STATES } from '../../../protocol/party.js';
import { typedField } from '../accounts/accountSchemas.js';
import { createGuessLimit } from '../devices/screenCodes.js';
import { idempotencyHeaders, runOnce } from '../http/idempotency.js';
import {
  array,
  between,
  boolean,
  libraryId,
  nullable,
  object,
  oneOf,
  uuid,
} from '../http/schemas.js';
import { addToParty } from './partyQueue.js';
import { partySchema } from './partySchemas.js';

const response = { 200: object({ party: nullable(partySchema) }) };
const oneTrack = object({ trackId: libraryId });
const oneEntry = object({ id: libraryId });

/** Returns the function that adds a route which answers with the caller's party as it then stands. */
export const partyRoutesOf =
  (api, parties) =>
  (method, url, { access, visitors, act, ...schema }) =>
    api[method](url, {
      config: { access, visitors },
      schema: { ...schema, response },
      async handler(request) {
        await act?.(request);
        return { party: await parties.describe(request.caller) };
      },
    });

export function registerPartyRoutes(api, { db, parties, queue }) {
  const limitGuesses = createGuessLimit(db, 'party-code');
  const route = partyRoutesOf(api, parties);

  // A code in use and an unknown one get the same answer, so this helps nobody to guess.
  api.get('/party/ended', {
    config: { access: 'public' },
    schema: {
      summary: 'Say whether a code is that of a party which has ended',
      querystring: object({ code: typedField }),
      response: { 200: object({ hasEnded: boolean }) },
    },
    handler: async ({ query }) => ({
      hasEnded: await parties.hasEnded(query.code),
    }),
  });

  route('get', '/party', {
    summary: 'Get the party that you are at, if any',
    visitors: true,
  });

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
    visitors: true,
    act: ({ caller }) => parties.leave(caller),
  });

  route('delete', '/party/people/:id', {
    summary: 'As the host, remove a person for the rest of the party',
    access: 'account',
    params: object({ id: uuid }),
    act: ({ caller, params }) => parties.remove(caller, params.id),
  });

  route('post', '/party/queue', {
    summary: 'Add a track',
    access: 'ownDevice',
    visitors: true,
    headers: idempotencyHeaders,
    body: oneTrack,
    act: request =>
      runOnce(db, request, tx =>
        addToParty(tx, request.caller, request.body.trackId),
      ),
  });

  route('delete', '/party/queue/:id', {
    summary: 'Remove a waiting track: your own, or as the host any',
    visitors: true,
    params: oneEntry,
    act: ({ caller, params }) => queue.remove(caller, params.id),
  });

  route('post', '/party/queue/:id/restore', {
    summary: 'Put a track that you removed back in its place',
    visitors: true,
    params: oneEntry,
    act: ({ caller, params }) => queue.restore(caller, params.id),
  });

  route('put', '/party/queue/:id/vote', {
    summary: 'Vote for a waiting track',
    access: 'ownDevice',
    visitors: true,
    params: oneEntry,
    act: ({ caller, params }) => queue.vote(caller, params.id),
  });

  route('delete', '/party/queue/:id/vote', {
    summary: 'Take your vote back',
    access: 'ownDevice',
    visitors: true,
    params: oneEntry,
    act: ({ caller, params }) => queue.withdrawVote(caller, params.id),
  });

  route('post', '/party/skip', {
    summary: 'As the host, skip from another device',
    body: oneTrack,
    act: ({ caller, body }) => queue.skip(caller, body.trackId),
  });

  route('put', '/party/playing', {
    summary: "As the host's device, say what is playing and what has played",
    body: object(
      {},
      {
        state: { ...oneOf(REPORTED_STATES), default: 'playing' },
        positionMs: between({ min: 0, max: 7 * DAY_MS }),
        trackId: libraryId,
        entryId: nullable(libraryId),
        playedEntryIds: array(libraryId, { maxItems: 1000 }),
      },
    ),
    act: ({ caller, body }) => queue.notePlaying(caller, body),
  });
}
