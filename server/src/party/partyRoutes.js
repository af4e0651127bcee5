import { typedField } from '../accounts/accountSchemas.js';
import { createGuessLimit } from '../devices/screenCodes.js';
import { array, libraryId, nullable, object } from '../http/schemas.js';
import { partySchema } from './partySchemas.js';

const response = { 200: object({ party: nullable(partySchema) }) };
const oneTrack = object({ trackId: libraryId });

export function registerPartyRoutes(api, { db, parties, queue }) {
  const limitGuesses = createGuessLimit(db, 'party-code');

  /** Each route answers with the caller's party as it then stands. */
  function route(method, path, { access, ...schema }, act) {
    api.route({
      method,
      url: `/party${path}`,
      config: { access },
      schema: { ...schema, response },
      async handler(request) {
        await act?.(request);
        return { party: await parties.describe(request.caller) };
      },
    });
  }

  route('GET', '', { summary: 'Get the party that you are at, if any' });

  route(
    'POST',
    '',
    { summary: 'Host a party on this device, or move yours here' },
    ({ caller }) => parties.host(caller),
  );

  route('DELETE', '', { summary: 'End your party' }, ({ caller }) =>
    parties.end(caller),
  );

  route(
    'POST',
    '/join',
    {
      summary: 'Join a party by its code',
      access: 'ownDevice',
      body: object({ code: typedField }),
    },
    request =>
      limitGuesses(request, () =>
        parties.join(request.caller, request.body.code),
      ),
  );

  route(
    'POST',
    '/leave',
    { summary: 'Leave, with your waiting tracks', access: 'ownDevice' },
    ({ caller }) => parties.leave(caller),
  );

  route(
    'POST',
    '/queue',
    { summary: 'Add a track', access: 'ownDevice', body: oneTrack },
    ({ caller, body }) => queue.add(caller, body.trackId),
  );

  route(
    'DELETE',
    '/queue/:id',
    {
      summary: 'Remove a waiting track: your own, or as the host any',
      params: object({ id: libraryId }),
    },
    ({ caller, params }) => queue.remove(caller, params.id),
  );

  route(
    'POST',
    '/skip',
    { summary: 'As the host, skip from another device', body: oneTrack },
    ({ caller, body }) => queue.skip(caller, body.trackId),
  );

  route(
    'PUT',
    '/playing',
    {
      summary: "As the host's device, say what is playing and what has played",
      body: object({
        trackId: libraryId,
        entryId: nullable(libraryId),
        playedEntryIds: array(libraryId, { maxItems: 1000 }),
      }),
    },
    ({ caller, body }) => queue.notePlaying(caller, body),
  );
}
