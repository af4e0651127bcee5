export class AnswerTooLong extends Error {}

/** The text of another machine's answer, which is given up as soon as it passes `maxBytes`. */
export async function readBounded(chunks, maxBytes) {
  const kept = [];
  let size = 0;
  for await (const chunk of chunks) {
    size += chunk.length;
    if (size > maxBytes) {
      throw new AnswerTooLong('The answer is too long');
    }
    kept.push(chunk);
  }
  return Buffer.concat(kept).toString();
}
