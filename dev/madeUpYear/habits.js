/** A little over a year, so that the last twelve months have something to compare with. */
export const DAYS = 420;

/** Times of day with music: from `hour`, on this `share` of days, for about so many `minutes`. */
export const SITTINGS = {
  weekday: [
    { hour: 7.5, share: 0.7, minutes: 16, moods: ['upbeat', 'energetic'] },
    { hour: 10, share: 0.3, minutes: 22, moods: ['calm'] },
    { hour: 14.5, share: 0.3, minutes: 18, moods: ['calm', 'melancholic'] },
    { hour: 18, share: 0.55, minutes: 15, moods: ['upbeat', 'energetic'] },
    { hour: 21.2, share: 0.6, minutes: 24, moods: ['calm', 'melancholic'] },
  ],
  weekend: [
    { hour: 9.8, share: 0.85, minutes: 42, moods: ['calm', 'upbeat'] },
    { hour: 15.5, share: 0.45, minutes: 20, moods: ['upbeat', 'melancholic'] },
    { hour: 22.4, share: 0.5, minutes: 34, moods: ['energetic'] },
  ],
};

/** A fortnight away from it all, in days ago. */
export const HOLIDAY = { from: 168, until: 155 };

/** In days ago: when a release was `found`, when it was played most, and when it was `left`. */
export const PHASES = {
  'Slack Water': { found: DAYS, peak: 40, fondness: 1.3, rating: 100 },
  Overlap: { found: DAYS, peak: 210, fondness: 0.9, rating: 80 },
  Crossings: { found: 95, peak: 70, fondness: 1.1, rating: 80 },
  'Dusk Garden': { found: 250, peak: 130, fondness: 1 },
  Arcades: { found: 350, peak: 300, left: 190, fondness: 1.2, rating: 100 },
  'Green Hours': { found: 330, peak: 10, fondness: 0.7 },
  Marigold: { found: 4, peak: 0, fondness: 2 },
  Totality: { found: 290, peak: 270, left: 220, fondness: 2 },
};

export const FAVOURITES = [
  'Low Tide Lanterns',
  'Second Summer',
  'Night Ferry',
  'Plum Season',
  'Copper Stairs',
  'Last Token',
  'Fern Light',
  'Marigold',
  'Totality',
];

/** Releases that were left in their second track, so many hours ago. */
export const LEFT_UNFINISHED = {
  'Green Hours': 3,
  Crossings: 20,
  'Slack Water': 50,
};

export const OFTEN_SKIPPED = ['Lemon Awning', 'Firebrick', 'Still Pool'];
