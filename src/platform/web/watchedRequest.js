/**
 * Runs a request that may be slow but not silent. `work` is handed the `signal`
 * to fetch with, and `read(body, onChunk)`, whose every chunk renews the deadline.
 */
export async function watchedRequest({ signal, silenceMs }, work) {
  const request = new AbortController();
  const abort = () => request.abort();
  let deadline;

  function renewDeadline() {
    clearTimeout(deadline);
    deadline = setTimeout(abort, silenceMs);
  }

  // Safari cannot iterate over a stream.
  async function read(body, onChunk) {
    const reader = body.getReader();
    for (;;) {
      renewDeadline();
      const { done, value } = await reader.read();
      if (done) {
        return;
      }
      onChunk(value);
    }
  }

  signal?.throwIfAborted();
  signal?.addEventListener('abort', abort);
  renewDeadline();
  try {
    return await work({ signal: request.signal, read });
  } finally {
    clearTimeout(deadline);
    signal?.removeEventListener('abort', abort);
  }
}
