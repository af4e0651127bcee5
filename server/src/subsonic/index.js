import { browsingEndpoints } from './endpoints/browsing.js';
import { coverEndpoints } from './endpoints/covers.js';
import { infoEndpoints } from './endpoints/info.js';
import { listEndpoints } from './endpoints/lists.js';
import { lyricsEndpoints } from './endpoints/lyrics.js';
import { markEndpoints } from './endpoints/marks.js';
import { notOfferedEndpoints } from './endpoints/notOffered.js';
import { playbackEndpoints } from './endpoints/playback.js';
import { playlistEndpoints } from './endpoints/playlists.js';
import { playQueueEndpoints } from './endpoints/playQueue.js';
import { scanEndpoints } from './endpoints/scan.js';
import { searchEndpoints } from './endpoints/search.js';
import { similarEndpoints } from './endpoints/similar.js';
import { streamEndpoints } from './endpoints/streams.js';
import { systemEndpoints } from './endpoints/system.js';
import { registerRestRoutes } from './restRoutes.js';
import { registerAppSecretRoutes } from './secrets/appSecretRoutes.js';
import { createSecretCipher } from './secrets/secretCipher.js';
import { createSignIn } from './secrets/signIn.js';

// Each takes what it needs by name, and gives its endpoints by name.
const ENDPOINT_GROUPS = [
  systemEndpoints,
  browsingEndpoints,
  coverEndpoints,
  infoEndpoints,
  listEndpoints,
  lyricsEndpoints,
  markEndpoints,
  notOfferedEndpoints,
  playbackEndpoints,
  playlistEndpoints,
  playQueueEndpoints,
  scanEndpoints,
  searchEndpoints,
  similarEndpoints,
  streamEndpoints,
];

/** Adds the routes for app secrets to `api`. `serve` is the plugin for `/rest`. */
export function registerSubsonic(api, { serverKey, ...parts }) {
  const { db } = parts;
  const cipher = createSecretCipher(serverKey);
  const signIn = createSignIn({ db, cipher });
  const endpoints = new Map(
    ENDPOINT_GROUPS.flatMap(group => Object.entries(group(parts))),
  );
  registerAppSecretRoutes(api, { db, cipher });
  return {
    endpointNames: [...endpoints.keys()],
    serve: rest => registerRestRoutes(rest, { endpoints, signIn }),
  };
}
