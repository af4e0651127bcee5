import { featuresOf } from '../links/formats.js';
import { writeClockTime } from './clockTime.js';
import { plainText, writeXml } from './xml.js';

// Speakers keep a description in a small buffer, and refuse the track if it overflows.
const TAG_MAX = 200;
const tag = text => plainText(text ?? '', TAG_MAX);

/** A track as DIDL-Lite, from which a speaker learns its format and what to show. */
export const describeLink = ({
  track,
  url,
  coverUrl,
  format,
  extension,
  contentType,
}) =>
  writeXml(
    {
      'DIDL-Lite': {
        $: {
          xmlns: 'urn:schemas-upnp-org:metadata-1-0/DIDL-Lite/',
          'xmlns:dc': 'http://purl.org/dc/elements/1.1/',
          'xmlns:upnp': 'urn:schemas-upnp-org:metadata-1-0/upnp/',
        },
        item: {
          $: { id: track.id, parentID: '-1', restricted: '1' },
          'dc:title': tag(track.title),
          'dc:creator': tag(track.artistName),
          'upnp:class': 'object.item.audioItem.musicTrack',
          'upnp:artist': tag(track.artistName),
          'upnp:album': tag(track.albumTitle),
          ...(coverUrl && { 'upnp:albumArtURI': coverUrl }),
          res: {
            $: {
              protocolInfo: `http-get:*:${contentType}:${featuresOf(extension)}`,
              duration: writeClockTime(track.durationMs),
              // The size of a conversion is not known before it is made.
              ...(format === null && { size: track.sizeBytes }),
            },
            _: url,
          },
        },
      },
    },
    { headless: true },
  );
