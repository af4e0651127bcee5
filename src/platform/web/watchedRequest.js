/**
 * Runs a request that may be slow but not silent. `work` is handed the `signal` to fetch with,
 * `watch(response, onBytes)`, whose every chunk renews the deadline, and `extend(extraMs)`.
 */
export async function watchedRequest({ signal, silenceMs }, work) {
  const request = new AbortController();
  const abort = () => request.abort();
  let deadline;

  function extend(extraMs = 0) {
    clearTimeout(deadline);
    deadline = setTimeout(abort, silenceMs + extraMs);
  }

  function watch({ body, headers }, onBytes) {
    let receivedBytes = 0;
    const counter = new TransformStream({
      transform(chunk, stream) {
        extend();
        receivedBytes += chunk.length;
        onBytes?.(receivedBytes);
        stream.enqueue(chunk);
      },
    });
    return new Response(body.pipeThrough(counter), { headers });
  }

  signal?.throwIfAborted();
  signal?.addEventListener('abort', abort);
  extend();
  try {
    return await work({ signal: request.signal, watch, extend });
  } finally {
    clearTimeout(deadline);
    signal?.removeEventListener('abort', abort);
  }
}
