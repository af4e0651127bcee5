import { createConverter } from './conversion/converter.js';
import { registerMediaRoutes } from './mediaRoutes.js';
import { createTrackSender } from './trackSender.js';

export function registerMedia(api, context) {
  const converter = context.ffmpegPath && createConverter(context);
  const sender = createTrackSender(context, converter);
  api.addHook('onClose', async () => converter?.close());
  registerMediaRoutes(api, sender);
  return { sendStream: sender.sendStream };
}
