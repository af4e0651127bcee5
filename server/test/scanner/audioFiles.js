import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { after, before } from 'node:test';
import { createFileReader } from '../../src/scanner/read/fileReader.js';
import { picturesIn } from '../../src/tags/picturesIn.js';
import { readRawTags } from '../../src/tags/readRawTags.js';
import { bytes } from '../support/id3Tag.js';
import { writeInto } from '../support/music.js';
import { encodeMusic } from './encodedMusic.js';
import { makeScratchDir, removeDir } from './scannedLibrary.js';

export const jpeg = (filling, size = 500) =>
  bytes([0xff, 0xd8, 0xff], Buffer.alloc(size, filling), [0xff, 0xd9]);

/** Encodes `files` for a suite, and reads them, or any other content, as a scan does. */
export function setUpAudioFiles(files) {
  let directory;
  const encode = more => encodeMusic(directory, more);
  before(async () => {
    directory = await makeScratchDir();
    await encode(files);
  });
  after(() => removeDir(directory));

  const contentOf = name => readFile(path.join(directory, name));
  const write = (name, content) => writeInto(directory, name, content);
  async function read(name, ffmpegPath = 'ffmpeg') {
    const { size } = await stat(path.join(directory, name));
    return createFileReader()(
      { path: name, kind: 'audio', size },
      { realRoot: directory, ffmpegPath },
    );
  }
  async function readContent(content, ffmpegPath) {
    await write('made.mp3', content);
    return read('made.mp3', ffmpegPath);
  }
  const rawTagsOf = (name = 'made.mp3') =>
    readRawTags(path.join(directory, name));
  async function coverOfContent(name) {
    const [front] = picturesIn(await rawTagsOf(name));
    return Buffer.from(front.data);
  }

  return {
    encode,
    write,
    contentOf,
    read,
    readContent,
    rawTagsOf,
    coverOfContent,
  };
}
