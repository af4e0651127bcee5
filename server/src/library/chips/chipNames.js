// Each list runs from English to German, French and Spanish. A search takes them all, since households mix languages.
const list = (names = '') => names.split(', ');

const DECADES = [
  'noughties, nuller, nullerjahre',
  'tens, zehner',
  'twenties, zwanziger, années vingt, años veinte',
  'thirties, dreißiger, dreissiger, années trente, años treinta',
  'forties, vierziger, années quarante, años cuarenta',
  'fifties, fünfziger, années cinquante, años cincuenta',
  'sixties, sechziger, années soixante, años sesenta',
  'seventies, siebziger, années soixante-dix, años setenta',
  'eighties, achtziger, années quatre-vingt, años ochenta',
  'nineties, neunziger, années quatre-vingt-dix, años noventa',
];

const MOODS = {
  calm: 'ruhig, calme, tranquilo, tranquila',
  upbeat: 'fröhlich, joyeux, alegre',
  melancholic: 'melancholisch, mélancolique, melancólico, melancólica',
  energetic: 'kraftvoll, énergique, enérgico, enérgica',
};

const RELEASE_TYPES = {
  album: 'alben, álbumes',
  compilation: 'sampler, recopilatorio',
  live: 'en concert, en directo, en vivo',
  remix: 'remixes, remixe, remezclas',
  single: 'sencillo',
  soundtrack: 'filmmusik, bande originale, banda sonora',
};

/** What people type for a chip of each kind. Where two share a name, the earlier kind has it. */
export const CHIP_NAMES = {
  decade: year => [
    ...[year, `${year}`.slice(-2)].flatMap(digits =>
      list(
        `${digits}s, ${digits}er, années ${digits}, años ${digits}, los ${digits}`,
      ),
    ),
    ...list(DECADES[(year % 100) / 10]),
  ],
  genre: name => [name],
  format: codec => [codec],
  lossless: () => list('lossless, verlustfrei, sans perte, sin pérdida'),
  mood: mood => [mood, ...list(MOODS[mood])],
  liked: () =>
    list('liked, loved, favourites, favorites, favoriten, favoris, favoritos'),
  rating: stars =>
    list(
      'star, stars, stern, sterne, sternen, étoile, étoiles, estrella, estrellas',
    ).map(word => `${stars} ${word}`),
  unplayed: () =>
    list(
      'unplayed, never played, nie gespielt, nie gehört, jamais écouté, jamais écoutés, sin escuchar',
    ),
  releaseType: type => [type, `${type}s`, ...list(RELEASE_TYPES[type])],
  label: name => [name, name.replace(/ (records|recordings)$/i, '')],
};
