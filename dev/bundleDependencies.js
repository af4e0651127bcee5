// Fills Vite's cache of the app's libraries, as the dev server otherwise does when it first starts.
import { createServer, mergeConfig } from 'vite';
import { VITE_OPTIONS } from './viteApp.js';

const vite = await createServer(
  mergeConfig(VITE_OPTIONS, {
    optimizeDeps: { holdUntilCrawlEnd: false },
    // A watcher would keep this process waiting for a bundle that has failed.
    server: { middlewareMode: true, ws: false, watch: null },
  }),
);
const optimizer = vite.environments.client.depsOptimizer;
await optimizer.scanProcessing;
await Promise.all(optimizer.metadata.depInfoList.map(dep => dep.processing));
await vite.close();
