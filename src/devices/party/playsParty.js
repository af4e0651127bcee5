export const playsParty = ({ context }, party) =>
  context?.kind === 'party' && context.id === party?.id;

/** The ids of the entries that a player has reached, and that the party still lists as waiting. */
export const reachedEntryIds = ({ items, index }, { queue }) =>
  items
    .slice(0, index + 1)
    .map(item => item.partyEntryId)
    .filter(id => queue.some(entry => entry.id === id));
