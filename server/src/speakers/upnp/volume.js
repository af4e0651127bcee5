const MASTER = { Channel: 'Master' };

/** Null where the volume is fixed. */
async function readVolume(askLevel, askMute, volumeMax) {
  const level = (await askLevel())?.('CurrentVolume');
  if (!/^\d{1,5}$/.test(level)) {
    return null;
  }
  return {
    percent: Math.min(100, Math.round((100 * level) / volumeMax)),
    muted: /^(1|true|yes)$/i.test((await askMute())?.('CurrentMute')),
  };
}

export const ownVolume = (
  { rendering, volumeMax = 100 },
  { ask, command },
) => ({
  volume: () =>
    readVolume(
      () => ask(rendering, 'GetVolume', MASTER),
      () => ask(rendering, 'GetMute', MASTER),
      volumeMax,
    ),
  setVolume: percent =>
    command(rendering, 'SetVolume', {
      ...MASTER,
      DesiredVolume: Math.round((percent * volumeMax) / 100),
    }),
  setMuted: muted =>
    command(rendering, 'SetMute', { ...MASTER, DesiredMute: Number(muted) }),
});

/** Of all the rooms in a Sonos group. */
export const groupVolume = ({ groupRendering }, { ask, command }) => ({
  volume: () =>
    readVolume(
      () => ask(groupRendering, 'GetGroupVolume'),
      () => ask(groupRendering, 'GetGroupMute'),
      100,
    ),
  async setVolume(percent) {
    // The rooms keep the balance that they had at the last snapshot.
    await command(groupRendering, 'SnapshotGroupVolume');
    return command(groupRendering, 'SetGroupVolume', {
      DesiredVolume: percent,
    });
  },
  setMuted: muted =>
    command(groupRendering, 'SetGroupMute', { DesiredMute: Number(muted) }),
});
