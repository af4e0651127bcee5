import { Readable } from 'node:stream';
import isPlainObject from 'lodash/isPlainObject.js';

const isPaged = value => Boolean(value?.[Symbol.asyncIterator]);
const holdsPages = value =>
  isPlainObject(value) && Object.values(value).some(isPaged);

async function* listText(pages) {
  let separator = '\n';
  yield '[';
  for await (const page of pages) {
    let text = '';
    for (const item of page) {
      text += separator;
      separator = ',\n';
      if (holdsPages(item)) {
        yield text;
        text = '';
        yield* objectText(item);
      } else {
        text += JSON.stringify(item);
      }
    }
    yield text;
  }
  yield ']';
}

async function* objectText(object) {
  let separator = '';
  yield '{';
  for (const [name, value] of Object.entries(object)) {
    yield `${separator}${JSON.stringify(name)}:`;
    separator = ',\n';
    yield* isPaged(value) ? listText(value) : [JSON.stringify(value)];
  }
  yield '}';
}

/**
 * An object as JSON, with a line for each item. A field that is an async iterable
 * of pages becomes one list, and its pages are asked for as the stream is read.
 */
export const jsonStream = object =>
  Readable.from(objectText(object), { objectMode: false });
