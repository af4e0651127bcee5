// Runs in the page. Decoded sound lies outside the heap, so each buffer is followed until it is collected.
function followBuffers() {
  let followed = [];
  function follow(buffer) {
    const channels = Array.from(
      { length: buffer.numberOfChannels },
      (_, channel) => buffer.getChannelData(channel).buffer,
    );
    followed.push({
      bytes: channels.length * channels[0].byteLength,
      holders: [buffer, ...channels].map(holder => new WeakRef(holder)),
    });
    return buffer;
  }

  const { decodeAudioData } = BaseAudioContext.prototype;
  BaseAudioContext.prototype.decodeAudioData = function (bytes) {
    return decodeAudioData.call(this, bytes).then(follow);
  };
  window.AudioBuffer = new Proxy(AudioBuffer, {
    construct: (Original, [options]) => follow(new Original(options)),
  });
  window.decodedBytes = () => {
    followed = followed.filter(({ holders }) =>
      holders.some(holder => holder.deref()),
    );
    return followed.reduce((sum, { bytes }) => sum + bytes, 0);
  };
}

/** Returns the function that gives the megabytes of sound decoded from now on that the page still holds. */
export async function weighDecodedSound(page) {
  await page.evaluate(followBuffers);
  return async () => {
    await page.requestGC();
    return (await page.evaluate(() => window.decodedBytes())) / 1e6;
  };
}
