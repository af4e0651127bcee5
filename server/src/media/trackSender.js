import noop from 'lodash/noop.js';
import { segmentOf } from './conversion/segments.js';
import { FfmpegFailure } from '../ffmpeg/runFfmpeg.js';
import { watchOpenStreams } from './openStreams.js';
import { conversionFailed, noFfmpeg } from './refusals.js';
import { sendAudio } from './sendAudio.js';
import { withStream } from './streams.js';
import { createTrackFiles } from './trackFiles.js';

const demandFor = ({ userId }, { folderPath }, { purpose, signal }) => ({
  userId,
  folderPath,
  purpose,
  signal,
});

/** Answers requests for sound. What is `wanted` is `{ caller, trackId, query, chooseConversion? }`. */
export function createTrackSender({ db, bus, log, disks, converter }) {
  const withTrackFile = createTrackFiles({ db, bus, disks });
  const watchStream = watchOpenStreams({ db, bus });

  /** Runs `work` on the wanted track, with a demand that ends when the listener leaves. */
  function forTrack({ caller, trackId, query }, reply, work) {
    watchStream(reply.raw, { caller, trackId });
    return withTrackFile(caller, trackId, async track => {
      const listener = new AbortController();
      const demand = demandFor(caller, track, {
        purpose: query.purpose,
        signal: listener.signal,
      });
      const leave = () => reply.raw.writableEnded || listener.abort();
      if (reply.raw.once('close', leave).destroyed) {
        leave();
      }
      try {
        await work(track, demand);
      } catch (error) {
        const isConversion = error instanceof FfmpegFailure;
        if (isConversion) {
          log.warn(`Could not convert ${track.path}: ${error.message}`);
        }
        if (error.name !== 'AbortError' && !reply.raw.headersSent) {
          throw isConversion ? conversionFailed(error) : error;
        }
        reply.hijack().raw.destroy();
      }
    });
  }

  return {
    /** A `contentType` replaces the usual spelling, for a speaker that knows only another. */
    sendStream: (request, reply, { contentType, ...wanted }) =>
      forTrack(wanted, reply, (track, demand) =>
        withStream(converter, track, wanted, demand, audio =>
          sendAudio(request, reply, {
            ...audio,
            contentType: contentType ?? audio.contentType,
          }),
        ),
      ),

    /** Begins what `sendStream` would have to wait for. A failure is left for that to meet. */
    prepareStream({ caller, trackId, ...wanted }, signal) {
      const { purpose } = wanted.query;
      withTrackFile(caller, trackId, track =>
        withStream(
          converter,
          track,
          wanted,
          demandFor(caller, track, { purpose, signal }),
          noop,
        ),
      ).catch(noop);
    },

    sendSegment: (request, reply, { span, ...wanted }) =>
      forTrack(wanted, reply, async (track, demand) => {
        if (!converter) {
          throw noFfmpeg();
        }
        const { bytes, recipe } = await segmentOf(
          converter,
          track,
          span,
          wanted.query,
          demand,
        );
        await sendAudio(request, reply, {
          size: bytes.length,
          contentType: 'application/octet-stream',
          etag: `${track.version}-${recipe}`,
          mtime: track.mtime,
          chunks: (start, end) => [bytes.subarray(start, end)],
        });
      }),
  };
}
