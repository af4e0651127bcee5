import { VISITOR_LIMITS } from '../../../../protocol/party.js';
import {
  folderIdsSchema,
  newSessionSchema,
  typedField,
} from '../../accounts/accountSchemas.js';
import { createSenderThrottle } from '../../accounts/senderLimits.js';
import { createThrottle } from '../../accounts/throttle.js';
import { idempotencyHeaders, runOnce } from '../../http/idempotency.js';
import {
  boolean,
  integer,
  object,
  page,
  string,
  uuid,
} from '../../http/schemas.js';
import { partyRoutesOf } from '../partyRoutes.js';
import {
  admit,
  checkLink,
  letVisitorsIn,
  listOwnFolders,
  signInAsVisitor,
  stopVisitors,
} from './visitors.js';

const withLink = fields =>
  object(
    { link: typedField, ...fields },
    { formerPass: { ...typedField, default: '' } },
  );

/** One allowance over every route that is open to visitors. */
function limitRequests(api, db) {
  const allowance = createThrottle(db, {
    name: 'visitor-allowance',
    attempts: VISITOR_LIMITS.requestsPerMinute,
    minutes: 1,
  });
  api.addHook('preValidation', async ({ caller }) => {
    if (caller?.role === 'visitor') {
      await allowance.count(caller.userId);
    }
  });
}

function registerArrivalRoutes(api, { db, mediaKeys }) {
  // A whole party may be behind one address.
  const arrivals = createSenderThrottle(db, {
    name: 'visitor',
    attempts: 3 * VISITOR_LIMITS.atOnce,
    minutes: 15,
  });

  api.post('/auth/visit/check', {
    config: { access: 'public' },
    schema: {
      summary: "Say whose party a visitors' link leads to, or why it does not",
      body: withLink(),
      response: {
        200: object({ hostName: string, joinCode: string, isFull: boolean }),
      },
    },
    handler: ({ body }) => checkLink(db, body),
  });

  api.post('/auth/visit', {
    config: { access: 'public' },
    schema: {
      summary: 'Sign in to one party as a visitor',
      headers: idempotencyHeaders,
      body: withLink({ name: typedField }),
      response: { 200: newSessionSchema },
    },
    async handler(request) {
      await arrivals.count(request.sender);
      return mediaKeys.addTo(
        await runOnce(db, request, tx => signInAsVisitor(tx, request.body)),
      );
    },
  });
}

export function registerVisitorRoutes(api, { db, parties, mediaKeys }) {
  limitRequests(api, db);
  registerArrivalRoutes(api, { db, mediaKeys });
  const route = partyRoutesOf(api, parties);

  api.get('/party/folders', {
    config: { access: 'account' },
    schema: {
      summary: 'List the music folders that you could open to visitors',
      response: {
        200: page(object({ id: string, name: string, trackCount: integer })),
      },
    },
    handler: ({ caller }) => listOwnFolders(db, caller),
  });

  route('put', '/party/visitors', {
    summary: 'As the host, let visitors in, or change their folders',
    access: 'account',
    body: object({ folderIds: { ...folderIdsSchema, minItems: 1 } }),
    act: ({ caller, body }) => letVisitorsIn(db, caller, body.folderIds),
  });

  route('delete', '/party/visitors', {
    summary: "As the host, end the visitors' link and all their passes",
    access: 'account',
    act: ({ caller }) => stopVisitors(db, caller),
  });

  route('post', '/party/people/:id/admit', {
    summary: 'As the host, let a waiting visitor in',
    access: 'account',
    params: object({ id: uuid }),
    act: ({ caller, params }) => admit(db, caller, params.id),
  });
}
