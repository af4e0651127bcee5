import { JSONParser } from '@streamparser/json';

/** Whether a file begins as JSON that has each of these keys, where `a|b` is either. */
export const startsWithKeys = ({ start }, keys) =>
  /^[[{]/.test(start) &&
  keys.every(key => new RegExp(`(?<!\\\\)"(${key})"\\s*:`).test(start));

/**
 * Calls `onValue(value, section)` for each value at one of `paths`, such as `$.tracks.*`, and never holds
 * the whole file. `section` is the key of the list that the value is in.
 */
export async function forEachInJson(file, paths, onValue) {
  const parser = new JSONParser({ paths, keepStack: false });
  parser.onValue = ({ value, stack }) =>
    value && onValue(value, stack.at(-1)?.key);
  for await (const chunk of file.text()) {
    parser.write(chunk);
  }
  if (!parser.isEnded) {
    throw new Error('it ends too early');
  }
}

/** The reader of JSON files that begin with `keys`, and have a record, or a list of them, in each value at one of `paths`. */
export const jsonReader = ({ keys, paths, recordOf, ...reader }) => ({
  ...reader,
  recognises: file => startsWithKeys(file, keys),
  async read({ files, add }) {
    for (const file of files) {
      await forEachInJson(file, paths, (value, section) =>
        [recordOf(value, section)].flat().forEach(add),
      );
    }
  },
});
