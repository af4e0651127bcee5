import {
  isInSeason,
  kindsKeptOut,
} from '../../../../protocol/defaultKeepOuts.js';
import { notifyDevices } from '../../database/notifyDevices.js';
import { askedKinds } from './askedKinds.js';
import { deleteLetIn, findLetIn, insertLetIn } from './boundQueries.js';
import { createHeldRows } from './heldRows.js';

/** What a wave never leaves: the tracks that its rules choose, less the kinds that stay out by default. */
export function createBounds({ db, ruleResolver, indexFor }) {
  const heldBy = createHeldRows({ db, ruleResolver });

  async function of(caller, index, { rules, seedIds = [] }) {
    const [held, letIn] = await Promise.all([
      heldBy(caller, index, rules),
      findLetIn(db, caller),
    ]);
    const seedRows = seedIds.map(index.rowOf).filter(index.has);
    const asked = askedKinds(index, { rules, heldRows: held.rows, seedRows });
    const keptOut = kindsKeptOut([...letIn, ...asked], Date.now()).map(
      kind => index.isOfKind[kind],
    );
    const includes = row => held.has(row) && !keptOut.some(is => is(row));
    return { held, asked, includes };
  }

  return {
    of,

    /** For a device that must keep to the rules offline, with the tracks that it has. */
    async within(caller, { rules, trackIds }) {
      const index = await indexFor(caller);
      const { held, asked } = await of(caller, index, { rules });
      return {
        trackIds: trackIds.filter(id => held.has(index.rowOf(id))),
        asksFor: asked,
      };
    },

    async listDefaults(caller) {
      const [{ rows, isOfKind }, letIn] = await Promise.all([
        indexFor(caller),
        findLetIn(db, caller),
      ]);
      return Object.entries(isOfKind).map(([kind, is]) => ({
        kind,
        trackCount: rows.filter(is).length,
        letIn: letIn.includes(kind),
        inSeason: isInSeason(kind, Date.now()),
      }));
    },

    async setLetIn(caller, kind, isLetIn) {
      await (isLetIn ? insertLetIn : deleteLetIn)(db, caller, kind);
      await notifyDevices(db, 'keepOuts', caller);
    },
  };
}
