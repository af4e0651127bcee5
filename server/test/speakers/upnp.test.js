import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { createFakeSpeaker } from '../../../dev/fakes/fakeSpeaker.js';
import {
  parseStrictly,
  serveDevice,
  serveSpeaker,
  speakerDescription,
} from '../../../dev/fakes/serveSpeaker.js';
import { chooseFormat } from '../../src/speakers/links/formats.js';
import {
  SpeakerSilent,
  askSpeaker,
} from '../../src/speakers/upnp/askSpeaker.js';
import {
  readClockTime,
  writeClockTime,
} from '../../src/speakers/upnp/clockTime.js';
import { describeSpeaker } from '../../src/speakers/upnp/describeSpeaker.js';
import { describeLink } from '../../src/speakers/upnp/didl.js';
import { openRenderer } from '../../src/speakers/upnp/renderer.js';

async function deviceThat(t, answer) {
  const paths = [];
  const device = await serveDevice((request, response) => {
    paths.push(request.url);
    answer(response, request);
  });
  t.after(device.close);
  return { ...device, paths };
}

const describedAs = (t, text) => deviceThat(t, response => response.end(text));

describe('meeting a device', () => {
  it('goes nowhere but to the address that answered', async t => {
    const other = await describedAs(t, speakerDescription());
    const elsewhere = other.location.replace(other.address, 'localhost');
    const devices = [
      { address: other.address, location: elsewhere },
      {
        address: other.address,
        location: elsewhere.replace('//', `//${other.address}@`),
      },
      { address: other.address, location: undefined },
      await deviceThat(t, response =>
        response.writeHead(302, { location: other.location }).end(),
      ),
      await describedAs(t, speakerDescription({ controlURL: elsewhere })),
      await describedAs(
        t,
        speakerDescription().replace(
          '<device>',
          `<URLBase>${elsewhere}</URLBase><device>`,
        ),
      ),
    ];
    for (const device of devices) {
      await assert.rejects(describeSpeaker(device), SpeakerSilent);
    }
    assert.deepEqual(other.paths, []);
  });

  it('refuses an answer that is too long, broken, or built to expand', async t => {
    const answers = [
      '',
      'hello',
      '<root><device></root>',
      '<root><device>text</device></root>',
      speakerDescription({ name: 'x'.repeat(200_000) }),
      speakerDescription()
        .replace('<root', '<!DOCTYPE root [<!ENTITY a "aaaa">]><root')
        .replace('Kitchen', '&a;'),
    ];
    for (const answer of answers) {
      await assert.rejects(
        describeSpeaker(await describedAs(t, answer)),
        SpeakerSilent,
      );
    }
  });

  it('gives up on an answer that never begins, never ends, or breaks off', async t => {
    const manners = [
      () => {},
      response => response.write('<'),
      response => response.write('<', () => response.destroy()),
    ];
    for (const manner of manners) {
      const { address, location } = await deviceThat(t, manner);
      await assert.rejects(
        askSpeaker(address, location, { deadlineMs: 200 }),
        SpeakerSilent,
      );
    }
  });

  it('finds a renderer inside another device, and tidies its name', async t => {
    const nested = speakerDescription({
      name: ` Tom & Ann's\n${'x'.repeat(200)}`,
      controlURL: '/av/control',
    })
      .replace(
        '<device>',
        '<device><friendlyName>Box</friendlyName><deviceList><device>',
      )
      .replace('</device>', '</device></deviceList></device>');
    const device = await describedAs(t, nested);
    const { name, abilities } = await describeSpeaker(device);
    assert.equal(name, `Tom & Ann's ${'x'.repeat(88)}`);
    assert.equal(
      abilities.transport.url,
      new URL('/av/control', device.location).href,
    );
  });

  it('reads a name with a bare ampersand', async t => {
    const device = await describedAs(
      t,
      speakerDescription().replace('Kitchen', 'B&O &amp; Co'),
    );
    assert.equal((await describeSpeaker(device)).name, 'B&O & Co');
  });
});

describe('what a speaker is told', () => {
  it('is a volume on its own scale', async t => {
    const speaker = createFakeSpeaker({ volumeMax: 40 });
    const served = await serveSpeaker(speaker);
    t.after(served.close);
    const renderer = openRenderer(await describeSpeaker(served));
    assert.equal((await renderer.volume()).percent, 50);
    await renderer.setVolume(25);
    assert.equal(speaker.inspect().volume, 10);
  });

  it("names an MP3's profile, and the size of a file", () => {
    const track = { id: '1', durationMs: 1, sizeBytes: 5000 };
    const link = {
      track,
      url: 'link',
      extension: 'mp3',
      contentType: 'audio/mpeg',
    };
    assert.match(
      describeLink({ ...link, format: null }),
      /audio\/mpeg:DLNA.ORG_PN=MP3;.* size="5000"/,
    );
    assert.doesNotMatch(describeLink({ ...link, format: 'mp3' }), /size=/);
  });

  it('keeps any tag as the text of one element', () => {
    const pieces = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom(
        '<a>',
        '&',
        '&lt;',
        ']]>',
        '\0',
        '\x1b',
        '\ud800',
        '\uffff',
      ),
    );
    fc.assert(
      fc.property(fc.array(pieces, { maxLength: 6 }), parts => {
        const title = parts.join('');
        const track = {
          id: '1',
          title,
          artistName: title,
          albumTitle: title,
          durationMs: 1,
        };
        const document = parseStrictly(
          describeLink({ track, url: 'link', contentType: 'audio/mpeg' }),
        );
        const printable = text => text.replace(/[\s\p{C}]/gu, '');
        assert.equal(document.getElementsByTagName('*').length, 8);
        assert.equal(
          printable(document.getElementsByTagName('dc:title')[0].textContent),
          printable(title),
        );
      }),
      { seed: 1 },
    );
  });

  it('writes and reads times in whole seconds', () => {
    assert.equal(writeClockTime(3_725_999), '1:02:05');
    assert.deepEqual(
      ['00:03:07', '0:03:07.250', 'NOT_IMPLEMENTED', '', '-0:00:01'].map(
        readClockTime,
      ),
      [187_000, 187_000, null, null, null],
    );
  });

  it('is the best format that it takes', () => {
    const mediaTypes = [
      'audio/mpeg',
      'audio/x-flac',
      'audio/mp4',
      'application/ogg',
    ];
    function sent(container, codec, { durationMs = 200_000, ...options } = {}) {
      const track = {
        container,
        codec,
        durationMs,
        sizeBytes: 5e6,
        lossless: ['flac', 'alac', 'ape'].includes(codec),
      };
      const { format, contentType } = chooseFormat(track, {
        mediaTypes,
        converts: true,
        ...options,
      });
      return `${format ?? 'file'} as ${contentType}`;
    }
    assert.equal(sent('flac', 'flac'), 'file as audio/x-flac');
    assert.equal(sent('mp4', 'aac'), 'file as audio/mp4');
    assert.equal(sent('mp4', 'alac'), 'flac as audio/x-flac');
    assert.equal(
      sent('ape', 'ape', { durationMs: 3_600_000 }),
      'mp3 as audio/mpeg',
    );
    assert.equal(sent('ogg', 'opus'), 'flac as audio/x-flac');
    assert.equal(sent('flac', 'flac', { mediaTypes: [] }), 'mp3 as audio/mpeg');
    assert.equal(
      sent('flac', 'flac', { hasFailed: true }),
      'mp3 as audio/mpeg',
    );
    assert.equal(
      sent('ape', 'ape', { converts: false }),
      'file as audio/x-ape',
    );
  });
});
