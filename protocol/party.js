/** Someone with nothing waiting may add a track even to a full queue. */
export const PARTY_WAITING_MAX = { person: 20, party: 200 };

/** A party at which nothing is added or played for this long ends by itself. */
export const PARTY_IDLE_HOURS = 12;
