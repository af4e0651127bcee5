import { createReadStream } from 'node:fs';
import { systemPath } from '../files/rawNames.js';
import { ALWAYS_STEREO, HIGH_RATES, MONO_OR_STEREO } from './filters.js';

// RFC 3533, section 6: a page that begins a stream, at granule 0. It has one segment.
const FIRST_PAGE = Buffer.concat([Buffer.from('OggS\0\x02')], 14);
const PACKET_OFFSET = 28;
// By here its packet has named the codec and, for Vorbis and Opus, the rate and channels.
const FORMAT_END = PACKET_OFFSET + 19;
const FIRST_PAGE_MAX_BYTES = PACKET_OFFSET + 255;
const PARTS_MAX = 100;

async function findFirstPages(file) {
  const pages = [];
  let [carried, offset] = [Buffer.alloc(0), 0];
  for await (const chunk of createReadStream(systemPath(file))) {
    const bytes = Buffer.concat([carried, chunk]);
    const limit = Math.max(0, bytes.length - FORMAT_END);
    let at = bytes.indexOf(FIRST_PAGE);
    for (; at >= 0 && at < limit; at = bytes.indexOf(FIRST_PAGE, at + 1)) {
      const format = bytes.toString('hex', at + PACKET_OFFSET, at + FORMAT_END);
      pages.push({ start: offset + at, format });
    }
    [carried, offset] = [bytes.subarray(limit), offset + limit];
  }
  return pages;
}

/** The bytes at which a chained Ogg goes on in another format. ffmpeg would stop at the first. */
async function findFormatChanges(file) {
  // Streams that begin together, such as sound and its index, are one link.
  const links = (await findFirstPages(file)).filter(
    ({ start }, at, pages) =>
      at === 0 || start - pages[at - 1].start > FIRST_PAGE_MAX_BYTES,
  );
  return links
    .filter(({ format }, at) => at > 0 && format !== links[at - 1].format)
    .map(({ start }) => start)
    .slice(0, PARTS_MAX);
}

/** The input `urls` and output `options` that make one even stereo stream of a joined file. */
export async function joinedInput(file, url) {
  const starts = [0, ...(await findFormatChanges(file))];
  const even = [MONO_OR_STEREO, ALWAYS_STEREO, HIGH_RATES].join();
  const labels = starts.map((_, index) => `[part${index}]`);
  const graph = [
    ...labels.map((label, index) => `[${index}:a:0]${even}${label}`),
    `${labels.join('')}concat=n=${starts.length}:v=0:a=1`,
  ];
  const partUrls = starts.map(
    (start, index) =>
      `subfile,,start,${start},end,${starts[index + 1] ?? 0},,:${url}`,
  );
  return {
    urls: starts.length > 1 ? partUrls : [url],
    options: ['-filter_complex', graph.join(';'), '-vn', '-map_metadata', '-1'],
  };
}
