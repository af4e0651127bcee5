import { FIELDS } from '../../protocol/rules/fields.js';
import { i18n } from '../../src/i18n/index.js';
import { canSave, draftOf, rulesOf } from '../../src/playlists/smart/draft.js';
import {
  newCondition,
  ruleOfCondition,
} from '../../src/playlists/smart/draftConditions.js';

test('rules come out of the editor as they went in', () => {
  const rules = {
    any: [
      { isNot: { genre: ['Holiday', 'Spoken'] } },
      { notInTheLast: { lastPlayed: 180 } },
      { all: [{ inTheRange: { rating: [4, 5] } }, { is: { loved: false } }] },
      { inTheRange: { duration: [90, 4000] } },
      { inTheRange: { dateAdded: ['2020-01-01', '2020-12-31'] } },
      { gt: { size: 1234567 } },
      { is: { waveMood: ['calm', 'upbeat'] } },
      { isMissing: { composer: true } },
      { notInPlaylist: { id: 'some' } },
    ],
    sort: '-year,title',
    limitPercent: 10,
    offset: 3,
  };
  expect(rulesOf(draftOf(rules))).toEqual(rules);
});

test.each([
  ['playCount', 'gt', ' 1,000 ', 1000],
  ['bpm', 'gt', '92,5', 92.5],
  ['duration', 'gt', '4', 240],
  ['duration', 'gt', '4:30', 270],
  ['dateAdded', 'after', '2024/3/9', '2024-03-09'],
  ['dateAdded', 'after', '3/9/2024', undefined],
  ['playCount', 'gt', 'many', undefined],
  ['duration', 'gt', '', undefined],
])('%s %s, typed as “%s”, is %s', (field, operator, typed, value) => {
  const rule = ruleOfCondition({ ...newCondition(field), operator, typed });
  expect(rule?.[operator][field]).toBe(value);
});

test('an unfinished rule narrows nothing, and holds back saving', () => {
  expect(rulesOf(draftOf())).toEqual({ all: [] });
  expect(canSave(draftOf())).toBe(false);
});

test('every field has a name', () => {
  const nameless = Object.keys(FIELDS).filter(
    field => !i18n.exists(`rules:fields.${field}`),
  );
  expect(nameless).toEqual([]);
});
