// What rippers write when they know nothing. A file's path then says more.
const UNKNOWN_NAMES = [
  'unknown (artist|album|title)',
  'unbekannte[rs] (interpret|künstler|album|titel)',
  '(artiste|interprète|album) inconnu',
  '(artista|intérprete|álbum) descon(o|he)cido',
  '(artista|album) sconosciuto',
  'onbekende? (artiest|album)',
  'неизвестный (исполнитель|альбом|диск)',
];
const UNKNOWN = new RegExp(
  String.raw`^([<[]unknown[>\]]|\[?(${UNKNOWN_NAMES.join('|')})\]?( \(.*\))?)$`,
  'i',
);
// With capitals, these are real names.
const NO_NAME = /^(no (artist|title)|\[(no label|none)\])$/;

export const isPlaceholder = text => UNKNOWN.test(text) || NO_NAME.test(text);

/** True for "Track 07", which is a title only for want of a better one. */
export const isCountingTitle = title =>
  /^((audio ?)?track|titel(nummer)?|pist[ae]|traccia|faixa|дорожка) ?\d+$/i.test(
    title,
  );

/** Whether tags give a song no place on an album. */
export const isLoose = ({ album, number }) => !album || !number;
