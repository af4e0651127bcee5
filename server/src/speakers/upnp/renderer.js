import { readClockTime, writeClockTime } from './clockTime.js';
import { describeLink } from './didl.js';
import { callAction, unlessRefused } from './soap.js';

// Some speakers answer a command only once they have woken and begun to fetch.
const COMMAND_DEADLINE_MS = 8000;
const STATES = {
  PLAYING: 'playing',
  PAUSED_PLAYBACK: 'paused',
  STOPPED: 'stopped',
  NO_MEDIA_PRESENT: 'stopped',
};
const MASTER = { Channel: 'Master' };

/**
 * A speaker's controls, by UPnP's AVTransport and RenderingControl. A command resolves
 * with whether the speaker took it, and rejects with `SpeakerSilent` if it did not answer.
 */
export function openRenderer({ address, abilities }, signal) {
  const { transport, rendering } = abilities;
  const call = (service, action, inputs, deadlineMs) =>
    callAction({ address, service, signal, deadlineMs }, action, {
      InstanceID: 0,
      ...inputs,
    });
  const command = (service, action, inputs) =>
    call(service, action, inputs, COMMAND_DEADLINE_MS)
      .catch(unlessRefused)
      .then(Boolean);

  return {
    async status() {
      const info = await call(transport, 'GetTransportInfo');
      const place = await call(transport, 'GetPositionInfo').catch(
        unlessRefused,
      );
      const url = place?.('TrackURI');
      return {
        state: STATES[info('CurrentTransportState')] ?? 'loading',
        hasFailed: info('CurrentTransportStatus') === 'ERROR_OCCURRED',
        url: url?.includes(':') ? url : null,
        positionMs: readClockTime(place?.('RelTime')),
      };
    },

    load: link =>
      command(transport, 'SetAVTransportURI', {
        CurrentURI: link.url,
        CurrentURIMetaData: describeLink(link),
      }),
    /** What to play next without a gap. Null withdraws it. */
    cue: link =>
      command(transport, 'SetNextAVTransportURI', {
        NextURI: link?.url ?? '',
        NextURIMetaData: link ? describeLink(link) : '',
      }),
    play: () => command(transport, 'Play', { Speed: 1 }),
    pause: () => command(transport, 'Pause'),
    stop: () => command(transport, 'Stop'),
    seek: positionMs =>
      command(transport, 'Seek', {
        Unit: 'REL_TIME',
        Target: writeClockTime(positionMs),
      }),

    /** Null where the volume is fixed. */
    async volume() {
      const level = await call(rendering, 'GetVolume', MASTER).catch(
        unlessRefused,
      );
      if (!/^\d{1,5}$/.test(level?.('CurrentVolume'))) {
        return null;
      }
      const mute = await call(rendering, 'GetMute', MASTER).catch(
        unlessRefused,
      );
      return {
        percent: Math.min(100, Number(level('CurrentVolume'))),
        muted: /^(1|true|yes)$/i.test(mute?.('CurrentMute')),
      };
    },
    setVolume: percent =>
      command(rendering, 'SetVolume', { ...MASTER, DesiredVolume: percent }),
    setMuted: muted =>
      command(rendering, 'SetMute', { ...MASTER, DesiredMute: Number(muted) }),
  };
}
