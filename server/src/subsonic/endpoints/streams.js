import path from 'node:path';
import { create as contentDisposition } from 'content-disposition';
import { noFfmpeg } from '../../media/refusals.js';
import { chooseConversion } from '../conversions.js';
import { readId } from '../ids.js';
import { loadItem } from '../items/views.js';

export function streamEndpoints({ db, ffmpegPath, sendStream }) {
  const send = ({ caller, params, reply }, query) =>
    sendStream(reply.request, reply, {
      caller,
      trackId: params.id('id', 'track'),
      query,
      chooseConversion,
    });

  function stream(request) {
    const { params } = request;
    const query = {
      purpose: 'play',
      format: params.text('format', '').toLowerCase(),
      maxKbps: params.count('maxBitRate', 0) || Infinity,
      fromSecond: Math.max(0, params.number('timeOffset', 0)),
    };
    if (query.fromSecond > 0 && !ffmpegPath) {
      throw noFfmpeg();
    }
    return send(request, query);
  }

  async function download(request) {
    const { caller, params, reply } = request;
    const song = await loadItem(
      db,
      caller,
      readId(params.text('id'), ['track']),
    );
    reply.header(
      'content-disposition',
      contentDisposition(path.basename(song.path)),
    );
    return send(request, { purpose: 'download', format: 'raw' });
  }

  return {
    stream: { sendsFile: true, answer: stream },
    download: { sendsFile: true, answer: download },
  };
}
