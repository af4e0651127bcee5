const DEADLINE_MS = 15_000;
/** track-player's codes that blame the file itself. */
const FILE_AT_FAULT = /parsing|decod|unplayable/;
const KIND_BY_STATUS = {
  401: 'auth',
  404: 'decode',
  422: 'decode',
  507: 'decode',
};

/** The status with which the server answers for a stream, or null if it does not. */
export async function streamStatus({ fetch, clock }, url) {
  const request = new AbortController();
  const cancelDeadline = clock.after(DEADLINE_MS, () => request.abort());
  try {
    return (await fetch(url, { method: 'HEAD', signal: request.signal }))
      .status;
  } catch {
    return null;
  } finally {
    cancelDeadline();
  }
}

/** Neither system's player says which HTTP status it met, so the server is asked again. */
export async function failureKind(platform, audio, error) {
  if (audio.isLocal) {
    return 'decode';
  }
  const status = await streamStatus(platform, audio.url);
  if (status === 200 && FILE_AT_FAULT.test(error?.code)) {
    return 'decode';
  }
  return KIND_BY_STATUS[status] ?? 'network';
}
