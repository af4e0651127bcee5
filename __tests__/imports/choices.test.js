import {
  NO_CHOICES,
  answerTo,
  asRequest,
  countAgreed,
  withAnswer,
} from '../../src/imports/choices.js';

const items = [true, true, true, false, false].map((sameLength, place) => ({
  id: String(place),
  sameLength,
}));

test('agreeing by length leaves single answers as they are', () => {
  const answered = [
    [0, false],
    [1, true],
    [3, true],
  ].reduce(
    (choices, [place, isSame]) => withAnswer(choices, items[place], isSame),
    NO_CHOICES,
  );
  const byLength = { ...answered, agreeSameLength: true };
  expect(items.map(item => answerTo(byLength, item))).toEqual([
    false,
    true,
    true,
    true,
    undefined,
  ]);
  expect(
    [answered, byLength].map(choices =>
      countAgreed(choices, { sameLength: 3 }),
    ),
  ).toEqual([2, 3]);
  expect(asRequest(byLength)).toMatchObject({
    agreed: ['1', '3'],
    declined: ['0'],
  });
});
