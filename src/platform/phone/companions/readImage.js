import { fromByteArray } from 'base64-js';

/** Returns the function that reads a downloaded or served image, in base 64. */
export const createImageReader =
  ({ fetch, fileSystem }) =>
  async url => {
    if (url.startsWith('file:')) {
      return fileSystem.readFile(decodeURI(url), 'base64');
    }
    const answer = await fetch(url);
    const isImage = answer.headers.get('content-type')?.startsWith('image/');
    return answer.ok && isImage
      ? fromByteArray(new Uint8Array(await answer.arrayBuffer()))
      : null;
  };
