import { Readable } from 'node:stream';
import isEqual from 'lodash/isEqual.js';
import { IMPORT_MAX } from '../../../../protocol/imports.js';
import { tooMany } from '../problems.js';

export const PAGE_SIZE = 500;

/**
 * Each item of a list, from `pageAt(offset)`, which gives `{ items, total }`. Some
 * servers give no total, some give less than was asked for, and some ignore the offset.
 */
export async function* allPages(pageAt, progress) {
  let previous;
  for (let offset = 0; offset < IMPORT_MAX.listens;) {
    const { items = [], total } = await pageAt(offset);
    if (items.length === 0 || (!total && isEqual(items, previous))) {
      return;
    }
    yield* items;
    previous = items;
    offset += items.length;
    progress?.(offset / total || 0);
    if (offset >= total) {
      return;
    }
  }
  throw tooMany('entries of a list', 'listens');
}

export const listOf = items => Readable.from(items).toArray();
