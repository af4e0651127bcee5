import { FRAMES_PER_SECOND } from '../units.js';
import { copySpan } from './copySpan.js';
import { chooseDelivery } from './deliveries.js';

const secondOf = frame => Math.floor(frame / FRAMES_PER_SECOND);

/**
 * The sound of one track, held as spans of seconds. A span stays encoded until
 * it is about to be heard, which keeps minutes of reserve small.
 */
export function createTrackAudio(firstSource, platform, decodedSpans) {
  const delivery = chooseDelivery(firstSource, platform);
  let source = firstSource;
  let spans = [];
  let lengthFrames = Infinity;

  const spanHolding = second =>
    spans.find(span => span.fromSecond <= second && second < span.toSecond);

  const nextHeldSecond = second =>
    Math.min(
      ...spans.map(span => span.fromSecond).filter(from => from > second),
    );

  function drop(span) {
    span.request.abort();
    spans = spans.filter(other => other !== span);
    decodedSpans.release(span);
  }

  async function download(span, purpose) {
    try {
      const { signal } = span.request;
      span.bytes = await delivery.fetch(source, span, { purpose, signal });
      if (delivery.endsTrack?.(span.bytes)) {
        span.toSecond = Infinity;
      }
      return span;
    } catch (error) {
      drop(span);
      throw error;
    }
  }

  function fetchAt(second, purpose) {
    let span = spanHolding(second);
    if (!span) {
      const before = spanHolding(second - 1);
      span = delivery.spanAt(second, before);
      span.toSecond = Math.min(span.toSecond, nextHeldSecond(second));
      span.request = new AbortController();
      spans.push(span);
      span.fetched = download(span, purpose);
    }
    return span.fetched;
  }

  async function decodeAt(second, purpose) {
    const span = await fetchAt(second, purpose);
    try {
      span.decoding ??= delivery.decode(span.bytes, span);
      span.piece = await span.decoding;
    } catch (error) {
      drop(span);
      if (!delivery.findOtherWay?.(span)) {
        throw error;
      }
      return decodeAt(second, purpose);
    }
    decodedSpans.use(span);
    if (span.piece.isLast) {
      const end = span.fromSecond * FRAMES_PER_SECOND + span.piece.frameCount;
      lengthFrames = Math.min(lengthFrames, end);
    }
  }

  /** The stretches that make up a run of frames, up to the first that is not decoded. */
  function stretchesOf(fromFrame, frameCount) {
    const end = Math.min(fromFrame + frameCount, lengthFrames);
    const stretches = [];
    for (let from = Math.max(0, fromFrame); from < end;) {
      const span = spanHolding(secondOf(from));
      if (!span?.piece) {
        return { missingSecond: secondOf(from) };
      }
      const to = Math.min(end, span.toSecond * FRAMES_PER_SECOND);
      stretches.push({ span, from, to });
      from = to;
    }
    return { stretches, end };
  }

  /** `{ channels, isLast }`, short at the track's end; null until `decode` has run. */
  function read(fromFrame, frameCount) {
    const { stretches, end } = stretchesOf(fromFrame, frameCount);
    if (!stretches) {
      return null;
    }
    const channels = Array.from(
      { length: stretches[0]?.span.piece.channelCount ?? 1 },
      () => new Float32Array(Math.max(0, end - fromFrame)),
    );
    for (const { span, from, to } of stretches) {
      const outputs = channels.map(samples =>
        samples.subarray(from - fromFrame, to - fromFrame),
      );
      decodedSpans.use(span);
      copySpan(span, from, outputs, spanHolding(span.fromSecond - 1));
    }
    return { channels, isLast: end === lengthFrames };
  }

  /** Brings `read` of the same frames a step nearer to an answer. */
  async function decode(fromFrame, frameCount) {
    const { stretches, missingSecond } = stretchesOf(fromFrame, frameCount);
    if (!stretches) {
      await decodeAt(missingSecond, 'play');
    }
  }

  /** The first second from `second` on that has not arrived; Infinity past the end. */
  function fetchedUntil(second) {
    if (second * FRAMES_PER_SECOND >= lengthFrames) {
      return Infinity;
    }
    const span = spanHolding(second);
    return span?.bytes ? fetchedUntil(span.toSecond) : second;
  }

  return {
    read,
    decode,
    fetchAt,
    decodeAt,
    fetchedUntil,
    /** Marks the decoded sound at `second` as still in use. False where there is none. */
    keepDecodedAt(second) {
      const span = spanHolding(second);
      if (span?.piece) {
        decodedSpans.use(span);
      }
      return Boolean(span?.piece);
    },
    encoding: () => delivery.encoding?.(),
    close: () => delivery.close?.(),
    dropUnless: isWanted => spans.filter(span => !isWanted(span)).forEach(drop),
    /** A later item's source carries a fresher key. */
    renewSource: fresher => (source = fresher),
  };
}
