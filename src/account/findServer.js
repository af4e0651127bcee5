import { compare, validate } from 'compare-versions';
import { MIN_SERVER_VERSION } from '../../protocol/server.js';
import { ApiError, isUnreachable } from '../api/ApiError.js';
import { createApiClient } from '../api/client.js';
import { OUTAGE_STATUSES } from '../api/refusal.js';
import { ping } from './accountApi.js';
import { readServerAddress } from './serverAddress.js';

const notAServer = cause => new ApiError('not_a_server', { cause });

/** Asks who answers at this exact address, and returns it as a Server. */
export async function identifyServer(platform, url, options) {
  const answer = await ping(
    createApiClient({ platform, serverUrl: url }),
    options,
  ).catch(error => {
    const hasAnswered =
      error.status > 0 && !OUTAGE_STATUSES.includes(error.status);
    throw hasAnswered && error.code !== 'server_fault'
      ? notAServer(error)
      : error;
  });
  const { id, name, version, demo = false, converts = false } = answer ?? {};
  if (typeof name !== 'string' || !validate(version)) {
    throw notAServer();
  }
  if (compare(version, MIN_SERVER_VERSION, '<')) {
    throw new ApiError('server_too_old', {
      values: { version, minimum: MIN_SERVER_VERSION },
    });
  }
  if (typeof id !== 'string') {
    throw notAServer();
  }
  return {
    id,
    url,
    name,
    version,
    hasDemo: demo,
    converts,
    lastReachableAt: new Date(platform.clock.now()).toISOString(),
  };
}

/** A browser reports another site's answer as no answer, unless it is asked for one that cannot be read. */
const identifyAnySite = (platform, url) =>
  identifyServer(platform, url).catch(error => {
    if (error.cause?.name !== 'TypeError') {
      throw error;
    }
    return identifyServer(platform, url, { mode: 'no-cors' });
  });

async function searchOrigin(platform, origin, [path, ...shorterPaths]) {
  try {
    return { server: await identifyAnySite(platform, origin + path) };
  } catch (error) {
    return error.code === 'not_a_server' && shorterPaths.length > 0
      ? searchOrigin(platform, origin, shorterPaths)
      : { error };
  }
}

/** Finds the server that a typed address means, as `{ server, inviteCode, resetCode }`. */
export async function findServer(platform, typed) {
  const address = readServerAddress(typed);
  if (!address) {
    throw new ApiError('bad_address');
  }
  const { origins, paths, ...codes } = address;
  const searches = origins.map(origin => searchOrigin(platform, origin, paths));
  const errors = [];
  // Asked together but taken in order, so that https wins where both answer.
  for (const search of searches) {
    const { server, error } = await search;
    if (server) {
      return { server, ...codes };
    }
    errors.push(error);
  }
  throw errors.find(error => !isUnreachable(error)) ?? errors[0];
}
