const TEXT = 'devices:remote.stillPlaying';

/**
 * Music that starts here does not stop the device that was shown, since someone may be listening
 * there. It leaves the screen though, so this says that it plays on, and offers to pause it.
 */
export function tellOfStillPlaying(services, shownDevice) {
  const { platform, devices, messages, player, toasts } = services;
  let toldOfId;

  const findSounding = id =>
    devices.get()?.find(each => each.id === id && each.isActive);

  const pause = id =>
    messages.send({
      type: 'remoteCommands',
      to: findSounding(id).address,
      commands: [{ id: platform.createId(), name: 'pause' }],
    });

  shownDevice.subscribe((_, before) => {
    const { wantsSound, musicId } = player.state.get();
    const { id, name, playing } = findSounding(before?.id) ?? {};
    // Another tab, and a device with the same music, give way by themselves.
    const playsOn = playing && !before.isTab && playing.musicId !== musicId;
    if (wantsSound && playsOn && !playing.isParty) {
      toldOfId = id;
      toasts.show({
        text: TEXT,
        values: { name },
        verb: 'devices:remote.pauseThere',
        undo: () => pause(id),
      });
    }
  });
  devices.subscribe(() => findSounding(toldOfId) || toasts.withdraw(TEXT));
}
