const LOADING_AT_ONCE = 4;

/**
 * Over plain http a browser has six connections to a server, and gives them out in turn. A page's
 * covers would take them all, and a press would wait until the server had drawn the last.
 */
export function createPictureQueue() {
  const waiting = new Set();
  const loading = new Set();

  function advance() {
    const uris = new Set([...loading].map(({ uri }) => uri));
    for (const job of waiting) {
      if (uris.size < LOADING_AT_ONCE || uris.has(job.uri)) {
        uris.add(job.uri);
        waiting.delete(job);
        loading.add(job);
        job.image.src = job.uri;
      }
    }
  }

  return {
    isNeededFor: uri => uri.startsWith('http:'),

    /** Brings a picture into the browser's cache. Returns the function that gives up on it. */
    load(uri, { onLoad, onError }) {
      const image = new Image();
      const job = { uri, image };
      function leave() {
        image.onload = image.onerror = null;
        if (!image.complete) {
          image.removeAttribute('src');
        }
        waiting.delete(job);
        loading.delete(job);
        advance();
      }
      const endWith = tell => () => {
        leave();
        tell();
      };
      image.onload = endWith(onLoad);
      image.onerror = endWith(onError);
      waiting.add(job);
      advance();
      return leave;
    },
  };
}
