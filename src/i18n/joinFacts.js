import { shownName } from './index.js';

const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;
const isolate = fact => `\u2068${fact}\u2069`;

/**
 * "Kiln · 4 tracks". The first fact sets the line's direction. Beside a
 * right-to-left name the others are isolated, or it would take the 4 with it.
 */
export function joinFacts(...given) {
  const facts = given.filter(Boolean).map(shownName);
  const isMixed = facts.some(fact => RIGHT_TO_LEFT.test(fact));
  return facts
    .map((fact, place) => (isMixed && place > 0 ? isolate(fact) : fact))
    .join(' · ');
}
