import { readClockTime, writeClockTime } from './clockTime.js';
import { describeLink } from './didl.js';
import { callAction, unlessRefused } from './soap.js';
import { groupVolume, ownVolume } from './volume.js';

// Some speakers answer a command only once they have woken and begun to fetch.
const COMMAND_DEADLINE_MS = 8000;
const STATES = {
  PLAYING: 'playing',
  PAUSED_PLAYBACK: 'paused',
  STOPPED: 'stopped',
  NO_MEDIA_PRESENT: 'stopped',
};
// AVTransport's errors for a format that is not supported, a wrong media type, and a link that leads nowhere.
const ABOUT_THE_TRACK = [704, 714, 716];

/**
 * A speaker's controls, by UPnP's AVTransport and RenderingControl. A command resolves
 * with whether the speaker took it, and rejects with `SpeakerSilent` if it did not answer.
 */
export function openRenderer({ address, abilities }, signal) {
  const { transport } = abilities;
  const call = (service, action, inputs, deadlineMs) =>
    callAction({ address, service, signal, deadlineMs }, action, {
      InstanceID: 0,
      ...inputs,
    });
  const ask = (...question) => call(...question).catch(unlessRefused);
  const command = (service, action, inputs) =>
    call(service, action, inputs, COMMAND_DEADLINE_MS)
      .catch(unlessRefused)
      .then(Boolean);

  return {
    async status() {
      const info = await call(transport, 'GetTransportInfo');
      const place = await ask(transport, 'GetPositionInfo');
      const url = place?.('TrackURI');
      return {
        state: STATES[info('CurrentTransportState')] ?? 'loading',
        hasFailed: info('CurrentTransportStatus') === 'ERROR_OCCURRED',
        url: url?.includes(':') ? url : null,
        positionMs: readClockTime(place?.('RelTime')),
      };
    },

    /** Resolves with `loaded`, `unplayable`, or `notNow` for a refusal that any track would meet. */
    load(link) {
      const inputs = {
        CurrentURI: link.url,
        CurrentURIMetaData: describeLink(link),
      };
      return call(
        transport,
        'SetAVTransportURI',
        inputs,
        COMMAND_DEADLINE_MS,
      ).then(
        () => 'loaded',
        error => {
          unlessRefused(error);
          return ABOUT_THE_TRACK.includes(error.errorCode)
            ? 'unplayable'
            : 'notNow';
        },
      );
    },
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

    ...(abilities.groupRendering ? groupVolume : ownVolume)(abilities, {
      ask,
      command,
    }),
  };
}
