/** Gives `read(position, length)`. Its results share a buffer, so finish with one before the next. */
export function createReader(handle) {
  let room = Buffer.alloc(0);
  return async (position, length) => {
    room = room.length < length ? Buffer.allocUnsafeSlow(length) : room;
    const { bytesRead } = await handle.read(room, 0, length, position);
    return room.subarray(0, bytesRead);
  };
}
