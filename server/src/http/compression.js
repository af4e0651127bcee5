import compress from '@fastify/compress';

const WORTH_IT_FROM_BYTES = 4096;

/** Compresses JSON answers. Audio and covers are compressed already, and ranges must stay exact. */
export async function compressAnswers(api) {
  api.addHook('onRoute', route => {
    if (['media', 'public'].includes(route.config?.access)) {
      route.compress = false;
    }
  });
  await api.register(compress, {
    encodings: ['gzip'],
    threshold: WORTH_IT_FROM_BYTES,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
}
