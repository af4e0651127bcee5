import { notifyDevices } from '../../database/notifyDevices.js';
import { boolean, nothing, object } from '../../http/schemas.js';
import { closeOffer, findOffer } from './offerQueries.js';

const config = { access: 'account' };

export function registerOfferRoutes(api, { db }) {
  api.get('/imports/offer', {
    config,
    schema: {
      summary:
        'Whether Home still offers you to import, and whether a preview waits for you',
      response: { 200: object({ isOpen: boolean, hasPreview: boolean }) },
    },
    handler: ({ caller }) => findOffer(db, caller),
  });

  api.delete('/imports/offer', {
    config,
    schema: {
      summary: "Close Home's offer to import, on all your devices",
      response: { 204: nothing },
    },
    async handler({ caller }, reply) {
      await closeOffer(db, caller);
      await notifyDevices(db, 'imports', caller);
      return reply.code(204).send();
    },
  });
}
