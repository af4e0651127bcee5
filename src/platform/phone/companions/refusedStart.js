const REFUSED = 'android-foreground-service-start-not-allowed';

/**
 * From Android 12, an app in the background may be refused its playback service, as after
 * a press on a watch. Any music that began would be cut off when Android freezes the app.
 */
export function onRefusedStart({ os, trackPlayer }, report) {
  if (os === 'android') {
    trackPlayer.addEventListener(
      trackPlayer.Event.PlayerError,
      ({ code }) => code === REFUSED && report(),
    );
  }
}
