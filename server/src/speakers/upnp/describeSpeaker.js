import { SpeakerSilent, askSpeaker, isAt } from './askSpeaker.js';
import { callAction, unlessRefused } from './soap.js';
import { elementsAt, plainText, readXml, textAt } from './xml.js';

const NAME_MAX = 100;
// A Sonos, or a receiver, holds its renderer as a device within the device.
const NESTING_MAX = 3;

const withInnerDevices = (device, depth = 0) => [
  device,
  ...(depth < NESTING_MAX
    ? elementsAt(device, 'deviceList', 'device')
    : []
  ).flatMap(inner => withInnerDevices(inner, depth + 1)),
];

/** The audio types in a list such as `http-get:*:audio/mpeg:*,…`. */
const mediaTypesIn = protocols => [
  ...new Set(
    protocols
      .toLowerCase()
      .match(/(?<=http-get:\*:)(audio|application)\/[\w.+-]{1,40}/g),
  ),
];

/** Reads what a device that answered a search from `address` says of itself at `location`. */
export async function describeSpeaker({ address, location }, signal) {
  const { status, text, localAddress } = await askSpeaker(address, location, {
    signal,
  });
  const root = status === 200 ? await readXml(text) : null;
  const baseUrl = textAt(root, 'URLBase') || location;

  function serviceOf(device, name) {
    const wanted = new RegExp(`^urn:schemas-upnp-org:service:${name}:\\d$`);
    return elementsAt(device, 'serviceList', 'service')
      .map(service => ({
        type: textAt(service, 'serviceType'),
        url: URL.parse(textAt(service, 'controlURL'), baseUrl)?.href,
      }))
      .find(({ type, url }) => wanted.test(type) && isAt(address, url));
  }

  const device = elementsAt(root, 'device')
    .flatMap(outer => withInnerDevices(outer))
    .find(each => serviceOf(each, 'AVTransport'));
  if (!device) {
    throw new SpeakerSilent(`${address} describes no renderer of its own`);
  }
  const protocols = await callAction(
    { address, service: serviceOf(device, 'ConnectionManager'), signal },
    'GetProtocolInfo',
  ).catch(unlessRefused);
  const said = name => plainText(textAt(device, name), NAME_MAX);

  return {
    address,
    deviceName: said('UDN'),
    name: said('friendlyName') || address,
    model: said('modelName'),
    abilities: {
      transport: serviceOf(device, 'AVTransport'),
      rendering: serviceOf(device, 'RenderingControl'),
      mediaTypes: mediaTypesIn(protocols?.('Sink') ?? ''),
      serverAddress: localAddress,
    },
  };
}
