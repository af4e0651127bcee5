import pickBy from 'lodash/pickBy.js';
import xor from 'lodash/xor.js';
import { IMPORT_KINDS } from '../../protocol/imports.js';

/** What a listener has decided about a preview. `answers` has `{ isSame, sameLength }` by an unsure item's id. */
export const NO_CHOICES = {
  answers: {},
  agreeSameLength: false,
  kinds: IMPORT_KINDS,
};

/** The choices for each preview, by its id. */
export const SAVED_CHOICES = {
  version: 1,
  initial: {},
  isValid: saved =>
    Object.values(saved).every(
      ({ answers, kinds }) => answers && Array.isArray(kinds),
    ),
};

/** Yes, no, or undefined while the item has no answer. */
export const answerTo = ({ answers, agreeSameLength }, item) =>
  answers[item.id]?.isSame ??
  ((agreeSameLength && item.sameLength) || undefined);

export const withAnswer = (choices, { id, sameLength }, isSame) => ({
  ...choices,
  answers: { ...choices.answers, [id]: { isSame, sameLength } },
});

export const withKindToggled = (choices, kind) => ({
  ...choices,
  kinds: xor(choices.kinds, [kind]),
});

export function countAgreed({ answers, agreeSameLength }, preview) {
  const all = Object.values(answers);
  const isCovered = ({ sameLength }) => agreeSameLength && sameLength;
  const unanswered = agreeSameLength
    ? preview.sameLength - all.filter(isCovered).length
    : 0;
  return unanswered + all.filter(({ isSame }) => isSame).length;
}

export function asRequest({ answers, agreeSameLength, kinds }) {
  const idsWith = answer =>
    Object.keys(pickBy(answers, ({ isSame }) => isSame === answer));
  return {
    agreed: idsWith(true),
    declined: idsWith(false),
    agreeSameLength,
    kinds,
  };
}
