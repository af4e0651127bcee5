import { writeFileSync } from 'node:fs';

// Node's own channel copies a message several times over, which for streams costs many times
// more than all else. So bytes have a pipe of their own, each lot behind its call's id and length.
const PIPE_FD = 4;
const ID_BYTES = 6;
const HEADER_BYTES = ID_BYTES + 4;

/** In the disk process. `bytes` may be overwritten as soon as this returns. */
export function sendBytes(id, bytes) {
  const header = Buffer.alloc(HEADER_BYTES);
  header.writeUIntLE(id, 0, ID_BYTES);
  header.writeUInt32LE(bytes.length, ID_BYTES);
  writeFileSync(PIPE_FD, header);
  writeFileSync(PIPE_FD, bytes);
}

/** Calls `onBytes(id, parts)` with each lot, in the Buffers in which it came. */
export function receiveBytes(child, onBytes) {
  let id = null;
  let parts = [];
  let missing = HEADER_BYTES;

  function completePart() {
    if (id === null) {
      const header = Buffer.concat(parts);
      id = header.readUIntLE(0, ID_BYTES);
      missing = header.readUInt32LE(ID_BYTES);
    } else {
      onBytes(id, parts);
      id = null;
      missing = HEADER_BYTES;
    }
    parts = [];
  }

  function take(chunk) {
    let rest = chunk;
    while (rest.length >= missing) {
      parts.push(rest.subarray(0, missing));
      rest = rest.subarray(missing);
      completePart();
    }
    if (rest.length > 0) {
      parts.push(rest);
      missing -= rest.length;
    }
  }

  child.stdio?.[PIPE_FD].on('data', take).on('error', () => {});
}
