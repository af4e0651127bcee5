import { randomBytes } from 'node:crypto';
import escape from 'lodash/escape.js';
import meanBy from 'lodash/meanBy.js';
import { createFakeSpeaker, refusal } from './fakeSpeaker.js';
import {
  RENDERER_SERVICES,
  deviceDescription,
  elements,
  serviceList,
} from './serveSpeaker.js';

const ONLY_ON_COORDINATOR = /^(Play|Pause|Stop|Seek)$|Group(Volume|Mute)$/;

const describePlayer = ({ id, room }) =>
  deviceDescription(`${elements({ UDN: `uuid:${id}`, roomName: room })}
  ${serviceList(['ZoneGroupTopology'])}
  <deviceList><device>
    ${elements({ friendlyName: `${room} - Sonos One Media Renderer - ${id}`, modelName: 'Sonos One', UDN: `uuid:${id}_MR` })}
    ${serviceList([...RENDERER_SERVICES, 'GroupRenderingControl'])}
  </device></deviceList>`);

const describeMember = ({ id, room, isInvisible }) =>
  `<ZoneGroupMember UUID="${id}" ZoneName="${escape(room)}"${isInvisible ? ' Invisible="1"' : ''}/>`;

/** A Sonos household. One that `isLarge` will not tell its groups, and one that `forbidsUpnp` answers every action with 403. */
export function createFakeSonos({ isLarge = false, forbidsUpnp = false } = {}) {
  const players = [];
  const groupOf = coordinator =>
    players.filter(player => (player.follows ?? player) === coordinator);
  const describeGroup = coordinator =>
    `<ZoneGroup Coordinator="${coordinator.id}">${groupOf(coordinator).map(describeMember).join('')}</ZoneGroup>`;

  function groupActions(player) {
    const group = groupOf(player);
    const volumeOf = member => member.inspect().volume;
    const forAll = (action, inputsFor) => {
      group.forEach(member => member.act(action, inputsFor(member)));
      return {};
    };
    const groups = players.filter(({ follows }) => !follows).map(describeGroup);
    return {
      GetZoneGroupState: () =>
        isLarge
          ? refusal(501)
          : {
              ZoneGroupState: `<ZoneGroupState><ZoneGroups>${groups.join('')}</ZoneGroups></ZoneGroupState>`,
            },
      GetGroupVolume: () => ({
        CurrentVolume: Math.round(meanBy(group, volumeOf)),
      }),
      SnapshotGroupVolume() {
        for (const member of group) {
          member.balance = volumeOf(member) / meanBy(group, volumeOf);
        }
        return {};
      },
      SetGroupVolume: ({ DesiredVolume }) =>
        forAll('SetVolume', ({ balance = 1 }) => ({
          DesiredVolume: Math.round(DesiredVolume * balance),
        })),
      GetGroupMute: () => player.act('GetMute'),
      SetGroupMute: inputs => forAll('SetMute', () => inputs),
      ...(player.follows && {
        GetPositionInfo: () => ({ TrackURI: `x-rincon:${player.follows.id}` }),
      }),
    };
  }

  return {
    /** A player that `follows` another is in its group. The second speaker of a pair also `isInvisible`. */
    addPlayer(room, { follows, isInvisible, ...options } = {}) {
      const speaker = createFakeSpeaker({
        mediaTypes: ['audio/mpeg', 'audio/flac', 'audio/wav'],
        ...options,
      });
      const id = `RINCON_${randomBytes(6).toString('hex')}01400`;
      const player = {
        ...speaker,
        id,
        room,
        follows,
        isInvisible,
        description: describePlayer({ id, room }),
        act(action, inputs) {
          if (forbidsUpnp) {
            return { httpStatus: 403 };
          }
          if (player.follows && ONLY_ON_COORDINATOR.test(action)) {
            return refusal();
          }
          return (
            groupActions(player)[action]?.(inputs) ??
            speaker.act(action, inputs)
          );
        },
      };
      players.push(player);
      return player;
    },
  };
}
