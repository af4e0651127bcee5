import { DEVICE_KINDS } from '../../../protocol/accounts.js';
import { SHOWN_TITLE_MAX } from '../../../protocol/devices.js';
import {
  boolean,
  nullable,
  number,
  object,
  oneOf,
  string,
  text,
} from '../http/schemas.js';

// PostgreSQL's JSON holds neither a zero byte nor half a surrogate pair.
const storable = maxLength => ({
  ...text(maxLength),
  pattern: '^[^\\0\\p{Surrogate}]*$',
});

/** Which music a device sounds, and since when. */
export const claimFields = { musicId: storable(100), startedAt: number };

export const playingSchema = nullable(
  object(
    {
      title: storable(SHOWN_TITLE_MAX),
      artistName: storable(SHOWN_TITLE_MAX),
      artworkUrl: nullable(storable(1000)),
      isPlaying: boolean,
      isParty: boolean,
    },
    claimFields,
  ),
);

export const onlineDeviceSchema = object({
  id: string,
  name: string,
  kind: oneOf(DEVICE_KINDS),
  online: boolean,
  isActive: boolean,
  playing: playingSchema,
  address: string,
});
