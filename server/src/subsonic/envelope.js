import { SERVER_VERSION } from '../startup/serverVersion.js';
import { writeElement } from './xml.js';

const ROOT = 'subsonic-response';
const NAMESPACE = 'http://subsonic.org/restapi';
const IDENTITY = {
  version: '1.16.1',
  type: 'woodnote',
  serverVersion: SERVER_VERSION,
  openSubsonic: true,
};

// In place, since a replacer makes JSON.stringify several times as slow.
function unsetNulls(value) {
  if (Array.isArray(value)) {
    value.forEach(unsetNulls);
  } else if (typeof value === 'object') {
    for (const key in value) {
      if (value[key] === null) {
        value[key] = undefined;
      } else if (typeof value[key] === 'object') {
        unsetNulls(value[key]);
      }
    }
  }
  return value;
}

// Clementine, at 1.8, gives up its sync at the first element in an album that is not a song.
const isOldClient = params => /^1\.\d(\.|$)/.test(params.text('v', ''));

const JSON_FORMAT = {
  type: 'application/json; charset=utf-8',
  write: answer => JSON.stringify({ [ROOT]: unsetNulls(answer) }),
};
const XML_FORMAT = {
  // DSub would play an error sent as application/xml.
  type: 'text/xml; charset=utf-8',
  write: (answer, params) =>
    `<?xml version="1.0" encoding="UTF-8"?>${writeElement(ROOT, { xmlns: NAMESPACE, ...answer }, isOldClient(params))}`,
};

/** Sends an answer's fields, or an `error`, in the format that the app asked for. */
export function sendEnvelope(reply, params, fields = {}) {
  const { type, write } =
    params.text('f', 'xml') === 'json' ? JSON_FORMAT : XML_FORMAT;
  const status = fields.error ? 'failed' : 'ok';
  return reply
    .type(type)
    .header('cache-control', 'no-store')
    .send(write({ status, ...IDENTITY, ...fields }, params));
}
