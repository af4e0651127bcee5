import { isAscii } from 'node:buffer';
import { on } from 'node:events';
import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import iconv from 'iconv-lite';
import difference from 'lodash/difference.js';
import sumBy from 'lodash/sumBy.js';
import yauzl from 'yauzl';
import { IMPORT_MAX } from '../../../../protocol/imports.js';
import { decodeText, detectEncoding } from '../../text/decodeText.js';
import { tooMany, tooManyBytes } from '../problems.js';

const SAMPLE_BYTES = 128 * 1024;
const HEAD_BYTES = 8192;
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
// Folders, and the shadow that macOS packs for each file.
const NOT_A_FILE = /\/$|(^|\/)\._/;

const isZip = ({ head }) => head.indexOf(ZIP_SIGNATURE) === 0;

// UTF-16 has a zero beside each plain letter.
const isPlain = bytes => isAscii(bytes) && !bytes.includes(0);

async function sampleOf(stream) {
  const chunks = [];
  for await (const chunk of stream) {
    chunks.push(chunk);
    if (sumBy(chunks, 'length') >= SAMPLE_BYTES) {
      break;
    }
  }
  return Buffer.concat(chunks);
}

/** The first accent may come anywhere in a file, and what is plain says nothing of its encoding. */
const encodingOfAccents = async stream =>
  detectEncoding(await sampleOf(stream.filter(chunk => !isPlain(chunk))));

async function describe({ name, size, open }, { onBytes, onText }) {
  const sample = await sampleOf(await open());
  const encoding = detectEncoding(sample);
  const startsPlain = isPlain(sample);
  const head = Buffer.from(sample.subarray(0, HEAD_BYTES));

  async function* bytes() {
    for await (const chunk of await open()) {
      onBytes(chunk.length);
      yield chunk;
    }
  }

  async function* text() {
    const decoder = iconv.getDecoder(
      startsPlain ? await encodingOfAccents(await open()) : encoding,
    );
    for await (const chunk of bytes()) {
      onText(chunk.length);
      yield decoder.write(chunk);
    }
    yield decoder.end() ?? '';
  }

  const start = decodeText(head, encoding).trimStart();
  return { name, size, head, start, bytes, text };
}

function checkFileCount(count) {
  if (count > IMPORT_MAX.files) {
    throw tooMany('files', 'files');
  }
}

/** yauzl fails an entry that unpacks to more than it declares, so the declared sizes can be trusted. */
function checkLimits(files) {
  checkFileCount(files.length);
  if (sumBy(files, 'size') > IMPORT_MAX.unpackedBytes) {
    throw tooManyBytes('Unpacked, this ZIP', 'unpackedBytes');
  }
}

async function filesInZip(path) {
  const options = { lazyEntries: true, autoClose: false };
  const zip = await promisify(yauzl.open)(path, options);
  checkFileCount(zip.entryCount);
  const files = [];
  const entries = on(zip, 'entry', { close: ['end'] });
  zip.readEntry();
  for await (const [entry] of entries) {
    files.push({
      name: entry.fileName,
      size: entry.uncompressedSize,
      open: () => promisify(zip.openReadStream).call(zip, entry),
    });
    zip.readEntry();
  }
  checkLimits(files);
  return files.filter(({ name }) => !NOT_A_FILE.test(name));
}

/** Spotify's two exports, dropped together, arrive as ZIPs in a ZIP. A ZIP can be read only from disk. */
async function withInnerZipsOpened(files, path) {
  const all = [...files];
  const inner = files.filter(({ name }) => /\.zip$/i.test(name));
  for (const [number, zip] of inner.entries()) {
    const copy = `${path}.${number}`;
    await pipeline(await zip.open(), createWriteStream(copy));
    all.push(...(await filesInZip(copy)));
    checkLimits(all);
  }
  return difference(all, inner);
}

/**
 * The uploaded file, or those in it if it is a ZIP. Each has its `name` and `size`, its first bytes as `head` and
 * as the text `start`, and gives all of itself in chunks with `bytes()` or `text()`.
 */
export async function openUpload({ path, name }, watch) {
  const { size } = await stat(path);
  const open = () => createReadStream(path);
  const upload = await describe({ name, size, open }, watch);
  if (!isZip(upload)) {
    return [upload];
  }
  const files = [];
  for (const file of await withInnerZipsOpened(await filesInZip(path), path)) {
    files.push(await describe(file, watch));
  }
  return files;
}
