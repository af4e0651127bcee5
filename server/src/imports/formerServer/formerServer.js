import { createThrottle } from '../../accounts/throttle.js';
import { HOUSEHOLD, notifyDevices } from '../../database/notifyDevices.js';
import { conflict } from '../../errors.js';
import { findServer } from './findServer.js';
import {
  deleteFormerServer,
  findFormerServer,
  saveFormerServer,
} from './formerServerQueries.js';
import { SERVER_KINDS, talkTo } from './kinds.js';

const SIGN_IN_WITHIN_MS = 12_000;

/** The one other server that a household may read its history from. */
export function createFormerServer({ db, imports }) {
  // The other server sees every attempt come from this one, and may be out of a member's own reach.
  const signIns = createThrottle(db, {
    name: 'former-server',
    attempts: 10,
    minutes: 15,
  });
  const announce = () => notifyDevices(db, 'imports', HOUSEHOLD);

  async function describe({ role }) {
    const { url, ...server } = (await findFormerServer(db)) ?? {};
    return url ? { ...server, ...(role === 'owner' && { url }) } : null;
  }

  return {
    describe,

    async name(caller, address) {
      await saveFormerServer(db, await findServer(address));
      await announce();
      return describe(caller);
    },

    async forget() {
      await deleteFormerServer(db);
      await announce();
    },

    /** `serverId` keeps a password that was typed for one server from going to another. */
    async startImport(caller, { serverId, username, password }) {
      const { id, kind, url } = (await findFormerServer(db)) ?? {};
      if (id !== serverId) {
        throw conflict(
          'An owner has changed the other server. Check it and try again',
          'former_server_changed',
        );
      }
      const login = await signIns.countFailure(caller.userId, () =>
        talkTo(url, SIGN_IN_WITHIN_MS, server =>
          SERVER_KINDS[kind].signIn(server, {
            username: username.trim(),
            password,
          }),
        ),
      );
      return imports.start(caller, {
        name: '',
        source: kind,
        options: { url, login },
      });
    },
  };
}
