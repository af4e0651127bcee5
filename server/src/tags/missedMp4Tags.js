import {
  boxesAt,
  bytesOf,
  part,
  readIndex,
} from '../../../protocol/mp4Boxes.js';
import { decodeText } from '../text/decodeText.js';
import { containerOf } from './audioFormat.js';

// "meta" starts with a version, "data" with a type and a locale, and a 3GP tag with a version and a language.
const HEAD_BYTES = { meta: 4, data: 8, tag: 6 };
// 3GPP TS 26.244, section 8.2.
const TAGS_OF_3GP = {
  titl: 'TITLE',
  perf: 'ARTIST',
  auth: 'AUTHOR',
  albm: 'ALBUM',
  gnre: 'GENRE',
};

const coversIn = index =>
  boxesAt(index, ['udta', 'meta'])
    .map(meta => part(meta, HEAD_BYTES.meta, Infinity))
    .flatMap(meta => boxesAt(meta, ['ilst', 'covr', 'data']))
    .map(value => ({ data: bytesOf(value).subarray(HEAD_BYTES.data) }));

const tagsOf3gpIn = index =>
  Object.entries(TAGS_OF_3GP).flatMap(([type, id]) =>
    boxesAt(index, ['udta', type]).map(box => {
      const bytes = Buffer.from(bytesOf(box).subarray(HEAD_BYTES.tag));
      const text = decodeText(bytes, bytes[0] >= 0xfe ? 'utf-16' : 'utf-8');
      return { id, value: text.split('\0')[0] };
    }),
  );

/** Adds what music-metadata passes over: covers that are not marked as JPEG or PNG, and 3GP's tags. */
export async function addMissedMp4Tags(
  { format, native, common, content },
  bytesAt,
  { skipCovers },
) {
  const lacksSome = !common.title || !(common.picture || skipCovers);
  if (lacksSome && containerOf(format) === 'mp4') {
    const index = await readIndex(content.end, async (position, length) =>
      part(await bytesAt(position, length), 0, length),
    );
    common.picture ??= coversIn(index);
    native['3GP'] = common.title ? [] : tagsOf3gpIn(index);
  }
}
