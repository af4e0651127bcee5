import { joinFacts } from '../../src/i18n/joinFacts.js';

test('facts are joined as plain text, without those that are missing', () => {
  expect(joinFacts('Ёлка', false, undefined, 2019)).toBe('Ёлка · 2019');
});

test.each(['نور', 'שיר'])(
  'a count beside the right-to-left name %s keeps its number',
  name => {
    expect(joinFacts(name, '4 tracks')).toBe(`${name} · \u20684 tracks\u2069`);
    expect(joinFacts('Album', name, 2019)).toBe(
      `Album · \u2068${name}\u2069 · \u20682019\u2069`,
    );
  },
);
