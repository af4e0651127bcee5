import { DEVICE_NAME_MAX } from '../../../../protocol/accounts.js';
import { newSessionSchema, typedField } from '../../accounts/accountSchemas.js';
import { createSenderThrottle } from '../../accounts/senderLimits.js';
import { idempotencyHeaders, runOnce } from '../../http/idempotency.js';
import {
  nothing,
  object,
  oneOf,
  string,
  text,
  time,
} from '../../http/schemas.js';
import { createGuessLimit } from '../screenCodes.js';
import { approveTvCode, collectTvSession, issueTvCode } from './tvSignIn.js';

export function registerTvRoutes(api, { db, mediaKeys }) {
  const newCodes = createSenderThrottle(db, {
    name: 'tv-code',
    attempts: 60,
    minutes: 15,
  });
  const limitGuesses = createGuessLimit(db, 'tv-approval');

  api.post('/auth/tv', {
    config: { access: 'public' },
    schema: {
      summary: 'Get a code for a TV to show',
      body: object({ name: { ...text(DEVICE_NAME_MAX), minLength: 1 } }),
      response: {
        200: object({ code: string, secret: string, expiresAt: time }),
      },
    },
    async handler({ sender, body }) {
      await newCodes.count(sender);
      return issueTvCode(db, body.name);
    },
  });

  api.post('/auth/tv/approve', {
    config: { access: 'ownDevice' },
    schema: {
      summary: 'Let the TV that shows this code play your music',
      headers: idempotencyHeaders,
      body: object({ code: typedField }),
      response: { 204: nothing },
    },
    async handler(request, reply) {
      const { caller, body } = request;
      await limitGuesses(request, () =>
        runOnce(db, request, tx => approveTvCode(tx, caller, body.code)),
      );
      return reply.code(204).send();
    },
  });

  api.post('/auth/tv/collect', {
    config: { access: 'public' },
    schema: {
      summary: "Ask whether a TV's code is approved, and if so sign it in",
      body: object({ secret: typedField }),
      response: {
        200: object(
          { state: oneOf(['waiting', 'approved', 'expired']) },
          { session: newSessionSchema },
        ),
      },
    },
    async handler({ body }) {
      const { state, session } = await collectTvSession(db, body.secret);
      return { state, session: session && mediaKeys.addTo(session) };
    },
  });
}
