import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import escape from 'lodash/escape.js';

export const RENDERER_SERVICES = [
  'AVTransport',
  'RenderingControl',
  'ConnectionManager',
];

// Not the server's own XML library, so that the two do not share a mistake.
export const parseStrictly = xml =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    xml,
    'text/xml',
  );

export const elements = fields =>
  Object.entries(fields)
    .map(([name, value]) => `<${name}>${escape(value)}</${name}>`)
    .join('');

export const serviceList = (services, controlURL = 'control') =>
  `<serviceList>${services
    .map(
      service =>
        `<service>${elements({ serviceType: `urn:schemas-upnp-org:service:${service}:1`, controlURL, SCPDURL: `/${service}.xml` })}</service>`,
    )
    .join('')}</serviceList>`;

export const deviceDescription = contents => `<?xml version="1.0"?>
<root xmlns="urn:schemas-upnp-org:device-1-0"><device>${contents}</device></root>`;

export const speakerDescription = ({ name = 'Kitchen', controlURL } = {}) =>
  deviceDescription(
    elements({
      friendlyName: name,
      modelName: 'Shelf speaker',
      UDN: `uuid:${name}`,
    }) + serviceList(RENDERER_SERVICES, controlURL),
  );

const volumeDescription = maximum =>
  `<scpd><serviceStateTable><stateVariable sendEvents="no"><name>Volume</name>
  <allowedValueRange>${elements({ minimum: 0, maximum })}</allowedValueRange>
  </stateVariable></serviceStateTable></scpd>`;

/** An HTTP server on loopback. Its `address` and `location` are what an answer to a search would give. */
export async function serveDevice(handler) {
  const address = '127.0.0.1';
  const server = createServer(handler).listen(0, address);
  await once(server, 'listening');
  return {
    address,
    location: `http://${address}:${server.address().port}/description.xml`,
    close: () => server.close().closeAllConnections(),
  };
}

/** Lets a fake speaker be reached by SOAP. */
export const serveSpeaker = (speaker, name) =>
  serveDevice(async (request, response) => {
    const body = await text(request).catch(() => '');
    if (!body) {
      response.end(
        request.url === '/RenderingControl.xml'
          ? volumeDescription(speaker.volumeMax)
          : (speaker.description ?? speakerDescription({ name })),
      );
      return;
    }
    const [, type, action] = /^"(.+)#(.+)"$/.exec(request.headers.soapaction);
    const [call] = parseStrictly(body).getElementsByTagNameNS(type, action);
    const inputs = [...call.childNodes].map(input => [
      input.nodeName,
      input.textContent,
    ]);
    const outputs = speaker.act(action, Object.fromEntries(inputs));
    const { errorCode, httpStatus = errorCode ? 500 : 200 } = outputs;
    const answer =
      httpStatus === 200
        ? `<u:${action}Response xmlns:u="${type}">${elements(outputs)}</u:${action}Response>`
        : `<s:Fault><detail><UPnPError>${elements({ errorCode })}</UPnPError></detail></s:Fault>`;
    response
      .writeHead(httpStatus)
      .end(
        `<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/"><s:Body>${answer}</s:Body></s:Envelope>`,
      );
  });
