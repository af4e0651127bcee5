const PER_STAR = 20;
const HIGHEST_COUNT = 1_000_000;
// Where one to five stars begin, as Windows reads them.
const POPULARIMETER_STEPS = [1, 32, 96, 160, 224];
// These fit both Windows, which writes 1, 25, 50, 75 and 99, and Picard's 19, 39, 59, 79 and 99.
const WINDOWS_MEDIA_STEPS = [1, 22, 45, 68, 90];

const positive = (value, highest) =>
  value >= 1 && value <= highest ? Math.round(value) : undefined;
const inSteps = (steps, value) =>
  positive(PER_STAR * steps.filter(step => value >= step).length, 100);
const fromFraction = text => positive(100 * text, 100);

// No program means a quarter of a star by 5, so the number itself tells its scale.
function fromAnyScale(text) {
  const value = Number(text);
  if (value < 1 && value !== 0.5) {
    return fromFraction(value);
  }
  return positive(value <= 5 ? PER_STAR * value : value, 100);
}

/** The `rating`, with 20 for each star, and the `playCount` that another player left in a file. */
export function ratingAndPlays(tags, { first }) {
  const popularimeters = tags.filter(({ field }) => field === 'popularimeter');
  const inPopularimeter = read =>
    popularimeters.map(({ value }) => value && read(value)).find(Boolean);
  return {
    rating:
      first('fractionRating', fromFraction) ??
      inPopularimeter(({ rating }) => inSteps(POPULARIMETER_STEPS, rating)) ??
      first('windowsRating', text => inSteps(WINDOWS_MEDIA_STEPS, text)) ??
      first('rating', fromAnyScale),
    playCount:
      first('playCount', text => positive(Number(text), HIGHEST_COUNT)) ??
      inPopularimeter(({ counter }) => positive(counter, HIGHEST_COUNT)),
  };
}
