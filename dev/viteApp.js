import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createServer } from 'vite';

const beside = file => fileURLToPath(new URL(file, import.meta.url));

export const VITE_OPTIONS = {
  configFile: beside('../vite.config.js'),
  root: beside('..'),
  appType: 'custom',
  logLevel: 'warn',
  optimizeDeps: { entries: ['dev/browserEntry.js'] },
};

/** Serves the browser app from source, with hot reload, starting at dev/browserEntry.js. */
export async function createViteApp(httpServer, basePath = '', kind = 'real') {
  const vite = await createServer({
    ...VITE_OPTIONS,
    base: `${basePath}/`,
    server: {
      middlewareMode: true,
      hmr: { server: httpServer },
      allowedHosts: ['.test'],
      watch: { ignored: ['**/.cache/**', '**/{android,ios,data,dist}/**'] },
    },
  });

  async function sendPage(request, response) {
    const page = (await readFile(beside('../web/index.html'), 'utf8'))
      .replace('<html', `<html data-server="${kind}"`)
      .replace('<base href="/"', `<base href="${basePath}/"`)
      .replace('"../assets/', '"/assets/')
      .replace('/main.js', '/dev/browserEntry.js');
    response.setHeader('content-type', 'text/html; charset=utf-8');
    response.end(await vite.transformIndexHtml('/', page));
  }

  return {
    handle: (request, response) =>
      vite.middlewares(request, response, () => sendPage(request, response)),
    close: () => vite.close(),
  };
}
