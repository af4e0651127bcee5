const START_MARK = '@';

/** The fingerprint of a track's whole file, which all of its excerpts share. */
export const fileFingerprint = fingerprint => fingerprint.split(START_MARK)[0];

function asExcerpt({ size, reading }, { startSecond, endSecond }) {
  const startMs = Math.round(startSecond * 1000);
  const endMs = endSecond ? Math.round(endSecond * 1000) : reading.durationMs;
  const bytesAt = ms => Math.round((size * ms) / reading.durationMs);
  return {
    size: bytesAt(endMs) - bytesAt(startMs),
    excerpt: { startSecond, endSecond, fileSize: size },
    reading: {
      ...reading,
      durationMs: endMs - startMs,
      fingerprint: `${reading.fingerprint}${START_MARK}${startMs}`,
    },
  };
}

function entriesAsFiles({ cueSheet, ...file }) {
  return cueSheet.entries.map(({ number, tags, ...times }) => {
    const isWhole = !times.startSecond && !times.endSecond;
    const part = { ...file, ...(!isWhole && asExcerpt(file, times)) };
    const title = `Track ${String(number).padStart(2, '0')}`;
    return {
      ...part,
      reading: { ...part.reading, tags },
      cueEntry: { title, number, disc: cueSheet.disc },
      cueName: cueSheet.name,
    };
  });
}

/** The files, with each entry of a cue sheet as if it had been ripped to a file of its own. */
export const oneFilePerTrack = files =>
  files.flatMap(file => (file.cueSheet ? entriesAsFiles(file) : file));
