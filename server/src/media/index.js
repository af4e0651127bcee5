import { createConverter } from './conversion/converter.js';
import { registerMediaRoutes } from './mediaRoutes.js';
import { createTrackSender } from './trackSender.js';

export function registerMedia(
  api,
  { db, bus, log, settings, disks, ffmpegPath },
) {
  const converter =
    ffmpegPath && createConverter({ log, settings, disks, ffmpegPath });
  const sender = createTrackSender({ db, bus, log, disks, converter });
  api.addHook('onClose', async () => converter?.close());
  registerMediaRoutes(api, sender);
  return sender;
}
