import { SERVICE_TYPE } from '../../../protocol/discovery.js';

// Anyone on the network can announce, so a path must not be able to change the host.
const PLAIN_PATH = /^(\/[\w~-][\w.~-]*)*\/?$/;
// Such an address means nothing without its interface, which a URL cannot carry.
const LINK_LOCAL = /^fe80|%/i;

function announcementsIn({ txt, port, ipv4 = [], ipv6 = [] }) {
  if (!txt?.id || !PLAIN_PATH.test(txt.path)) {
    return [];
  }
  const hosts = [
    ...ipv4,
    ...ipv6
      .filter(address => !LINK_LOCAL.test(address))
      .map(address => `[${address}]`),
  ];
  const path = txt.path.replace(/\/$/, '');
  return [
    { id: txt.id, urls: hosts.map(host => `http://${host}:${port}${path}`) },
  ];
}

/** Looks for servers on the local network by mDNS. */
export const createPhoneDiscovery = (Zeroconf, AppState) => ({
  /** Calls `onChange` with every `{ id, urls }` announced, or with null while it may not look. Returns the function that stops it. */
  watch(onChange) {
    const zeroconf = new Zeroconf();
    let latestStart;

    // iOS ends a scan that begins before the permission is given, so that comes first.
    async function start({ request }) {
      const ownStart = {};
      latestStart = ownStart;
      const access = await zeroconf
        .checkLocalNetworkAccess({ type: SERVICE_TYPE, request })
        .catch(() => 'unknown');
      if (latestStart !== ownStart) {
        return;
      }
      if (access === 'denied') {
        zeroconf.stop();
        onChange(null);
      } else {
        zeroconf.scan({ type: SERVICE_TYPE });
      }
    }

    zeroconf.on('update', () =>
      onChange(Object.values(zeroconf.getServices()).flatMap(announcementsIn)),
    );
    // The app becomes active again after the permission question, and after a visit to Settings.
    const returns = AppState.addEventListener(
      'change',
      state => state === 'active' && start({ request: false }),
    );
    start({ request: true });

    return () => {
      latestStart = null;
      returns.remove();
      zeroconf.stop();
      zeroconf.removeDeviceListeners();
    };
  },
});
