import sumBy from 'lodash/sumBy.js';

// With the blocks that are scheduled and a span being decoded, the total stays under 60 MB.
const DECODED_MAX_BYTES = 40e6;
// One block can lie across two spans.
const FEWEST_SPANS = 2;

/** Bounds the decoded sound of all tracks together. The span that was used longest ago goes first. */
export function createDecodedSpans() {
  const spans = new Set();
  const isOverfull = () =>
    spans.size > FEWEST_SPANS &&
    sumBy([...spans], 'piece.sizeBytes') > DECODED_MAX_BYTES;

  function release(span) {
    spans.delete(span);
    Object.assign(span, { piece: null, decoding: null });
  }

  function use(span) {
    spans.delete(span);
    spans.add(span);
    while (isOverfull()) {
      release(spans.values().next().value);
    }
  }

  return { use, release };
}
