import { intensityBand } from '../../../protocol/waveFit.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { settingKey } from '../../wave/waveLabels.js';

// Nearer the middle than this, the key is anyone's guess.
const CLEAR_KEY = 0.15;

function describeFeel(t, { basis, feel: { intensity, cheer, bpm } }) {
  if (basis !== 'sound') {
    return t(`wave:feel.${basis}`);
  }
  return joinFacts(
    t(`wave:map.regions.${intensityBand(intensity)}`),
    Math.abs(cheer - 0.5) > CLEAR_KEY &&
      t(`wave:feel.${cheer > 0.5 ? 'major' : 'minor'}`),
    bpm && t('wave:feel.bpm', { bpm: Math.round(bpm) }),
  );
}

/** A reason as `{ title, caption }`. `english` stands in for a kind that a newer server has added. */
export function reasonLabels(t, reason, english) {
  const key = `wave:reasons.${reason.kind}`;
  const values = {
    ...reason,
    context: reason.seedKind,
    lastAt: reason.lastAt && new Date(reason.lastAt),
    setting: reason.setting && t(settingKey(reason.setting, reason.value)),
  };
  return {
    title: t(`${key}.title`, { ...values, defaultValue: english }),
    caption: reason.feel
      ? describeFeel(t, reason)
      : t(`${key}.caption`, { ...values, defaultValue: '' }),
  };
}
