import Bowser from 'bowser';
import { DEVICE_NAME_MAX } from '../../../protocol/accounts.js';

const KINDS = { mobile: 'phone', tablet: 'tablet', tv: 'tv' };

/** How this browser first appears in the listener's devices, such as "Firefox · Linux". */
export function describeBrowser() {
  const { browser, os, platform } = Bowser.parse(navigator.userAgent);
  return {
    name: [browser.name || 'Browser', os.name]
      .filter(Boolean)
      .join(' · ')
      .slice(0, DEVICE_NAME_MAX),
    kind: KINDS[platform.type] ?? 'computer',
  };
}

/** An iPad says that it is a Mac, but no Mac has a touch screen. */
export const isIosTab = () =>
  /iPhone|iPad|Macintosh/.test(navigator.userAgent) &&
  navigator.maxTouchPoints > 0 &&
  !navigator.standalone;
