import { readSync } from 'node:fs';
import { AbstractRandomAccessTokenizer, EndOfStreamError } from 'strtok3';

const BLOCK_BYTES = 8192;
const BLOCKS_KEPT = 4;

/**
 * Feeds music-metadata from an open file. It asks for a few bytes at a time,
 * and a trip to the thread pool for each would cost more than the parsing.
 */
export class BlockTokenizer extends AbstractRandomAccessTokenizer {
  #descriptor;
  #onRead;
  #blocks = [];

  /** `onRead` tells of each read from the disk, since counting frames can take long. */
  constructor(descriptor, fileInfo, onRead) {
    super();
    this.#descriptor = descriptor;
    this.fileInfo = fileInfo;
    this.#onRead = onRead;
  }

  /** A view of the file's bytes, shorter than asked where the file ends. */
  bytesAt(position, length) {
    const end = Math.min(position + length, this.fileInfo.size);
    if (position < 0 || position >= end) {
      return Buffer.alloc(0);
    }
    const { start, bytes } =
      this.#blocks.find(block => block.start <= position && end <= block.end) ??
      this.#load(position, end);
    return bytes.subarray(position - start, end - start);
  }

  textAt(position, length) {
    return this.bytesAt(position, length).toString('latin1');
  }

  #load(position, end) {
    const lastBlock = Math.max(0, this.fileInfo.size - BLOCK_BYTES);
    const start = Math.min(position, lastBlock);
    const room = Buffer.allocUnsafe(Math.max(BLOCK_BYTES, end - start));
    const count = readSync(this.#descriptor, room, 0, room.length, start);
    this.#onRead?.();
    const block = { start, end: start + count, bytes: room.subarray(0, count) };
    this.#blocks = [block, ...this.#blocks.slice(0, BLOCKS_KEPT - 1)];
    return block;
  }

  async readAt(target, { position, length, mayBeLess }) {
    const bytes = this.bytesAt(position, length);
    if (bytes.length < length && !mayBeLess) {
      throw new EndOfStreamError();
    }
    target.set(bytes);
    return bytes.length;
  }
}
