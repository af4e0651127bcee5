import { createConverter } from './conversion/converter.js';
import { registerMediaRoutes } from './mediaRoutes.js';
import { createTrackSender } from './trackSender.js';

export function registerMedia(api, { db, bus, log, settings, ffmpegPath }) {
  const converter =
    ffmpegPath && createConverter({ log, settings, ffmpegPath });
  const sender = createTrackSender({ db, bus, log, converter });
  api.addHook('onClose', async () => converter?.close());
  registerMediaRoutes(api, sender);
  return sender;
}
