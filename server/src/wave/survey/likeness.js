// The chance of a finish outside and inside the wanted genre, and how sound and artist raise it.
const OUTSIDE_GENRE = 0.03;
const INSIDE_GENRE = 0.36;
const SOUND_LIFT = 0.7;
const ARTIST_LIFT = 0.9;

// For an anchor without a genre, this much likeness in sound counts as sharing one.
const SOUND_AS_GENRE = 0.6;

/** Everything rests on one question: if a listener wants music like `anchor`, will they finish this track? */
export function createLikeness({ catalogue: { tracks }, sound, genres }) {
  const { artistId } = tracks;

  function chance(anchor, slot) {
    const alike = sound.alike(anchor, slot);
    const sameArtist = artistId[anchor] === artistId[slot] ? 1 : 0;
    const genre = genres.leadOf(anchor);
    const belonging = genre
      ? genres.belonging(slot, genre)
      : Math.max(0, Math.min(alike / SOUND_AS_GENRE, 1));
    return (
      (OUTSIDE_GENRE + (INSIDE_GENRE - OUTSIDE_GENRE) * belonging) *
      (1 + SOUND_LIFT * alike + ARTIST_LIFT * sameArtist)
    );
  }

  const isOtherGenre = (anchor, slot) =>
    genres.leadOf(anchor) !== 0 &&
    genres.belonging(slot, genres.leadOf(anchor)) === 0;

  return {
    chance,
    addChances(anchor, weight, slots, sums) {
      for (let at = 0; at < slots.length; at++) {
        sums[at] += weight * chance(anchor, slots[at]);
      }
    },
    /** The chance that someone who wants `anchor` would finish none of `slots`. */
    chanceOfNone: (anchor, slots) =>
      slots.reduce((none, slot) => none * (1 - chance(anchor, slot)), 1),
    /** As alike as two tracks of one genre whose sound does not set them apart. */
    isSimilar: (anchor, slot) =>
      !isOtherGenre(anchor, slot) &&
      chance(anchor, slot) >= INSIDE_GENRE - 1e-6,
  };
}
