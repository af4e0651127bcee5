// In Lyrics3 v2, each field has a name of three letters and a size of five digits.
const FIELD_HEAD_CHARS = 8;

/** The lyrics in a Lyrics3 block, as music-metadata would list them. */
export function lyrics3Tags(bytes) {
  const text = bytes.toString('latin1');
  for (let at = 'LYRICSBEGIN'.length; at < text.length;) {
    const start = at + FIELD_HEAD_CHARS;
    const [, name, size] =
      /^([A-Z]{3})(\d{5})$/.exec(text.slice(at, start)) ?? [];
    at = start + Number(size);
    if (name === 'LYR') {
      return [{ id: 'LYRICS', value: text.slice(start, at) }];
    }
  }
  return [];
}
