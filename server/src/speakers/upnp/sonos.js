import { unlessRefused } from './soap.js';
import { elementsAt, readXml, textAt } from './xml.js';

/** What a player answers while UPnP is switched off in the Sonos app. */
const FORBIDDEN = 403;

/** The second speaker of a pair, a subwoofer and a bridge are members too, but invisible ones. */
async function roomsIn(groupState, playerId) {
  const root = await readXml(groupState, { attributes: true });
  // Older firmware has the groups at the top.
  const [groups = root] = elementsAt(root, 'ZoneGroups');
  const group = elementsAt(groups, 'ZoneGroup').find(
    ({ $ }) => $?.Coordinator === playerId,
  );
  return elementsAt(group, 'ZoneGroupMember', '$')
    .filter(member => member.Invisible !== '1')
    .map(member => member.ZoneName)
    .sort();
}

/**
 * The names of the rooms that sound when a Sonos player is told to play. There are none for a
 * player that follows another: only a group's coordinator takes commands.
 */
export async function roomsLedBy(player, { call, topology, transport }) {
  try {
    const answer = await call(topology, 'GetZoneGroupState');
    const playerId = textAt(player, 'UDN').replace('uuid:', '');
    return await roomsIn(answer('ZoneGroupState'), playerId);
  } catch (error) {
    unlessRefused(error);
    if (error.status === FORBIDDEN) {
      return [];
    }
  }
  // A large household refuses that question. A follower still names its coordinator as its track.
  const place = await call(transport, 'GetPositionInfo', { InstanceID: 0 });
  return place('TrackURI').startsWith('x-rincon:')
    ? []
    : [textAt(player, 'roomName')];
}
