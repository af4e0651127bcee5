import { SpeakerSilent, askSpeaker, isAt } from './askSpeaker.js';
import { callAction, unlessRefused } from './soap.js';
import { roomsLedBy } from './sonos.js';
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

async function readDocument(address, url, signal) {
  const { status, text, localAddress } = await askSpeaker(address, url, {
    signal,
  });
  return { root: status === 200 ? await readXml(text) : null, localAddress };
}

function findService(device, name, { address, baseUrl }) {
  const wanted = new RegExp(`^urn:schemas-upnp-org:service:${name}:\\d$`);
  const urlAt = (service, field) =>
    URL.parse(textAt(service, field), baseUrl)?.href;
  return elementsAt(device, 'serviceList', 'service')
    .map(service => ({
      type: textAt(service, 'serviceType'),
      url: urlAt(service, 'controlURL'),
      descriptionUrl: urlAt(service, 'SCPDURL'),
    }))
    .find(({ type, url }) => wanted.test(type) && isAt(address, url));
}

/** Each maker chooses its own scale. Undefined where the device does not say. */
async function readVolumeMax(address, rendering, signal) {
  const { root } = await readDocument(
    address,
    rendering?.descriptionUrl,
    signal,
  ).catch(() => ({}));
  const volume = elementsAt(root, 'serviceStateTable', 'stateVariable').find(
    variable => textAt(variable, 'name') === 'Volume',
  );
  const maximum = Number(textAt(volume, 'allowedValueRange', 'maximum'));
  return maximum > 0 ? maximum : undefined;
}

/** Reads what a device that answered a search from `address` says of itself at `location`. */
export async function describeSpeaker({ address, location }, signal) {
  const { root, localAddress } = await readDocument(address, location, signal);
  const baseUrl = textAt(root, 'URLBase') || location;
  const serviceOf = (device, name) =>
    findService(device, name, { address, baseUrl });
  const call = (service, ...action) =>
    callAction({ address, service, signal }, ...action);

  const [outer] = elementsAt(root, 'device');
  const device = withInnerDevices(outer).find(each =>
    serviceOf(each, 'AVTransport'),
  );
  if (!device) {
    throw new SpeakerSilent(`${address} describes no renderer of its own`);
  }
  const transport = serviceOf(device, 'AVTransport');
  const rendering = serviceOf(device, 'RenderingControl');
  const topology = serviceOf(outer, 'ZoneGroupTopology');
  const protocols = await call(
    serviceOf(device, 'ConnectionManager'),
    'GetProtocolInfo',
  ).catch(unlessRefused);
  const said = name => plainText(textAt(device, name), NAME_MAX);
  const names = topology
    ? await roomsLedBy(outer, { call, topology, transport })
    : [said('friendlyName')];

  return {
    address,
    deviceName: said('UDN'),
    name: plainText(names.join(' + '), NAME_MAX) || address,
    model: said('modelName'),
    takesCommands: names.length > 0,
    abilities: {
      transport,
      rendering,
      mediaTypes: mediaTypesIn(protocols?.('Sink') ?? ''),
      serverAddress: localAddress,
      ...(topology
        ? {
            groupRendering: serviceOf(device, 'GroupRenderingControl'),
            lacksHighRates: true,
          }
        : { volumeMax: await readVolumeMax(address, rendering, signal) }),
    },
  };
}
