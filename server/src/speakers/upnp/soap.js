import { askSpeaker } from './askSpeaker.js';
import { readXml, textAt, writeXml } from './xml.js';

/** The speaker is there, but would not do this. `errorCode` is UPnP's, where it gave one. */
export class SpeakerRefusal extends Error {
  constructor(message, { status, errorCode } = {}) {
    super(message);
    Object.assign(this, { status, errorCode });
  }
}

/** For `.catch`: makes a refusal null, and lets every other failure through. */
export function unlessRefused(error) {
  if (error instanceof SpeakerRefusal) {
    return null;
  }
  throw error;
}

const envelope = (type, action, inputs) =>
  writeXml({
    's:Envelope': {
      $: {
        'xmlns:s': 'http://schemas.xmlsoap.org/soap/envelope/',
        's:encodingStyle': 'http://schemas.xmlsoap.org/soap/encoding/',
      },
      's:Body': { [`u:${action}`]: { $: { 'xmlns:u': type }, ...inputs } },
    },
  });

/** Calls one action of a UPnP service, and resolves with a function that gives each output by name. */
export async function callAction(
  { address, service, ...options },
  action,
  inputs,
) {
  if (!service) {
    throw new SpeakerRefusal(`${address} has no service for ${action}`);
  }
  const { status, text } = await askSpeaker(address, service.url, {
    ...options,
    body: envelope(service.type, action, inputs),
    headers: {
      'Content-Type': 'text/xml; charset="utf-8"',
      SOAPACTION: `"${service.type}#${action}"`,
    },
  });
  if (status !== 200) {
    const errorCode = Number(/errorCode>\s*(\d+)/.exec(text)?.[1]);
    throw new SpeakerRefusal(`${address} refused ${action}`, {
      status,
      errorCode,
    });
  }
  const answer = await readXml(text);
  return name => textAt(answer, 'Body', `${action}Response`, name);
}
