import { sampleOf } from '../chance.js';
import { characterPool, characterTest, settingsTest } from './shaping.js';

const SAMPLES = {
  fitting: 1000,
  known: 300,
  perGroup: 8,
  perGenre: 16,
  widening: 300,
};
const FINISHES_FOLLOWED = 12;

/** Tracks that point to what is wanted: those just finished, and the aim's. */
function leadsOf({ survey, taste, aim, now }) {
  const finished = taste
    .sittingAt(now)
    .filter(play => play.kind === 'finish' && survey.covers(play.slot))
    .slice(-FINISHES_FOLLOWED);
  return [...finished, ...aim.leads].map(({ slot }) => slot);
}

/**
 * The slots worth scoring among those that are `isOpen`. Scoring a large library
 * whole would be slow, and a fresh sample of it holds nearly as good a track.
 */
export function gatherCandidates(request, isOpen) {
  const { survey, taste, settings, random } = request;
  const { albumId, artistId } = survey.catalogue.tracks;
  const pool = characterPool(request);
  const fitsFeel = survey.feels.fitting(settings);
  const isInCharacter = characterTest(request);
  const fits = settingsTest(request);
  const sample = (slots, count, test = fits) =>
    sampleOf(slots, count, slot => test(slot) && isOpen(slot), random());

  const widened = () => [
    sample(survey.slots, SAMPLES.widening, fitsFeel),
    sample(pool, SAMPLES.widening, isInCharacter),
    sample(survey.slots, SAMPLES.widening, () => true),
  ];
  const promising = () => [
    sample(taste.history.knownSlots, SAMPLES.known),
    ...leadsOf(request).flatMap(lead => [
      sample(survey.albums.slotsOf(albumId[lead]), SAMPLES.perGroup),
      sample(survey.artists.slotsOf(artistId[lead]), SAMPLES.perGroup),
      sample(
        survey.genres.slotsOf(survey.genres.leadOf(lead)),
        SAMPLES.perGenre,
      ),
    ]),
  ];

  const fitting = sample(pool, SAMPLES.fitting);
  const isAllThatFits = fitting.length < SAMPLES.fitting;
  return [
    ...new Set(fitting.concat(...(isAllThatFits ? widened() : promising()))),
  ];
}
