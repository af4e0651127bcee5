import { createFakePlatform } from '../../dev/fakes/fakePlatform.js';
import { dayOf } from '../../src/i18n/dayOf.js';
import { i18n } from '../../src/i18n/index.js';
import { joinFacts } from '../../src/i18n/joinFacts.js';
import { localeFor } from '../../src/i18n/languages.js';
import { localSpan, stepped } from '../../src/listening/periods.js';
import {
  readAmount,
  typedDate,
  typedNumber,
  writeAmount,
} from '../../src/playlists/smart/typedValues.js';
import { createServices } from '../../src/services.js';

async function startOn(platform) {
  const { language } = createServices(platform);
  await language.load();
  return language;
}
const tracks = count => i18n.t('library:count.tracks', { count });

test.each([
  ['automatic', ['de-CH', 'en'], 'de-CH'],
  ['automatic', ['nl-BE', 'fr-BE', 'en'], 'fr-BE'],
  ['automatic', ['es-419'], 'es-419'],
  ['automatic', ['zh-Hant-TW'], 'en'],
  ['automatic', ['en-US@posix'], 'en-US'],
  ['automatic', ['de_AT'], 'de-AT'],
  ['automatic', ['C'], 'en'],
  ['automatic', [], 'en'],
  ['fr', ['de-DE'], 'fr'],
  ['en', ['de-DE', 'en-GB'], 'en-GB'],
])('%s on a device that reads %j is %s', (choice, tags, locale) => {
  expect(localeFor(choice, tags)).toBe(locale);
});

test('dates, numbers and plurals follow the language', async () => {
  const language = await startOn(createFakePlatform({ languages: ['de-DE'] }));
  expect([tracks(12_000), dayOf('2027-03-04T12:00')]).toEqual([
    '12.000 Titel',
    '04.03.2027',
  ]);
  await language.choose('fr');
  expect([0, 2].map(tracks)).toEqual(['0 titre', '2 titres']);
  expect(tracks(1e6)).toMatch(/^1\s000\s000 titres$/);
});

test.each([
  ['de-DE', { '44.100': 44100, '1,125': 1.125, '1.000,5': 1000.5, 3.5: 3.5 }],
  ['de-CH', { "44'100": 44100, 1.125: 1.125, '3,5': 3.5 }],
  ['fr-FR', { '44 100': 44100, '1,125': 1.125 }],
  ['en-US', { '44,100': 44100, 1.125: 1.125, '3,5': 3.5 }],
])('numbers are read as people type them in %s', async (locale, numbers) => {
  await startOn(createFakePlatform({ languages: [locale] }));
  expect(Object.keys(numbers).map(typedNumber)).toEqual(Object.values(numbers));
  expect(readAmount('size', writeAmount('size', 1_125_000))).toBe(1_125_000);
});

test.each([
  ['de-DE', '4.3.2027', '2027-03-04'],
  ['de-DE', '2027-3-4', '2027-03-04'],
  ['de-DE', '4.3.27', undefined],
  ['es-ES', '04/03/2027', '2027-03-04'],
  ['en-US', '04/03/2027', undefined],
])('in %s the typed date %s is %s', async (locale, typed, day) => {
  await startOn(createFakePlatform({ languages: [locale] }));
  expect(typedDate(typed)).toBe(day);
});

test.each([
  ['de-DE', '2026-12-28', '2026-12-21'],
  ['es', '2026-12-28', '2026-12-21'],
  ['es-MX', '2027-01-03', '2026-12-27'],
  ['fr-DZ', '2027-01-02', '2026-12-26'],
])(
  'in %s the week of Sunday 3 January starts on %s',
  async (locale, from, earlier) => {
    await startOn(createFakePlatform({ languages: [locale] }));
    const week = { kind: 'week', ...localSpan('week', '2027-01-03') };
    expect([week.from, stepped(week, -1).from]).toEqual([from, earlier]);
  },
);

test('names that the server made up are translated, in sentences too', async () => {
  await startOn(createFakePlatform({ languages: ['es-ES'] }));
  expect(joinFacts('Various Artists', 'Unknown Album', 'Unknown Shores')).toBe(
    'Varios artistas · Álbum desconocido · Unknown Shores',
  );
  expect(
    i18n.t('wave:picked.listenTo', {
      title: 'Hidden Track',
      artistName: 'Unknown Artist',
    }),
  ).toMatch(/Pista oculta.+Artista desconocido/);
  expect(i18n.t('library:moreBy', { name: '<Ash & $& Elm>' })).toContain(
    '<Ash & $& Elm>',
  );
});

test('a chosen language outlasts a restart', async () => {
  const platform = createFakePlatform({ languages: ['de-DE'] });
  await (await startOn(platform)).choose('es');
  expect((await startOn(platform)).locale.get()).toBe('es');
});

test('of two quick choices the later one holds', async () => {
  const language = await startOn(createFakePlatform());
  await Promise.all(['fr', 'en'].map(language.choose));
  expect([language.choice.get(), tracks(2)]).toEqual(['en', '2 tracks']);
});
