import { OWNERS, notifyDevices } from '../../database/notifyDevices.js';
import { conflict, orNotFound } from '../../errors.js';
import {
  deleteFormerUsers,
  deleteOldFormerUsers,
  findFormerUsers,
  findListener,
  linkImport,
} from './formerUserQueries.js';

/** The users of the Navidrome database that was uploaded last, whose data an owner hands to members. */
export function createFormerUsers({ db, imports }) {
  const announce = () => notifyDevices(db, 'imports', OWNERS);
  return {
    /** The member gets a preview, and decides. One that was handed to someone else is taken back. */
    async handOver(id, memberId) {
      const all = await findFormerUsers(db);
      const user = orNotFound(
        all.find(one => one.id === id),
        'User',
      );
      if (user.memberId === memberId) {
        return;
      }
      const member =
        memberId && orNotFound(await findListener(db, memberId), 'Member');
      if (user.isBrought) {
        throw conflict(
          `The data of ${user.name} has been brought in. Whoever has it must undo that first`,
          'import_applied',
        ).with({ kind: 'person', name: user.name });
      }
      if (user.importId) {
        await imports.cancel({ userId: user.memberId }, user.importId);
      }
      if (member) {
        const started = await imports.start(member, {
          name: user.name,
          source: 'navidrome',
          options: { formerUserId: id },
        });
        await linkImport(db, id, started.id);
      }
      await announce();
    },

    forget: () => deleteFormerUsers(db).then(announce),
    sweep: async () => (await deleteOldFormerUsers(db)) && announce(),
  };
}
