import { createFakePlatform } from '../../dev/fakes/fakePlatform.js';
import { dayOf } from '../../src/i18n/dayOf.js';
import { i18n } from '../../src/i18n/index.js';
import { localeFor } from '../../src/i18n/languages.js';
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
