import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';

/**
 * A loopback port that stays free while its server restarts. The system gives out none this
 * low by itself, and other tests see from the UDP port of that number that it is spoken for.
 */
export async function reservePort() {
  const port = randomInt(20_000, 30_000);
  const claim = createSocket('udp4').unref();
  const probe = createServer();
  try {
    await once(claim.bind(port, '127.0.0.1'), 'listening');
    await once(probe.listen(port, '127.0.0.1'), 'listening');
    await once(probe.close(), 'close');
    return String(port);
  } catch (error) {
    claim.close();
    if (error.code !== 'EADDRINUSE') {
      throw error;
    }
    return reservePort();
  }
}
