import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { intensityBand } from '../../../protocol/waveFit.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { themedStyles } from '../../theme/theme.js';
import { settingKey } from '../../wave/waveLabels.js';
import { Text } from '../ui/Text.jsx';

// Nearer the middle than this, a track is neither bright nor dark.
const CLEAR_CHEER = 0.15;

function describeFeel(t, { basis, feel: { intensity, cheer, bpm } }) {
  if (basis !== 'sound') {
    return t(`wave:feel.${basis}`);
  }
  return joinFacts(
    t(`wave:map.regions.${intensityBand(intensity)}`),
    Math.abs(cheer - 0.5) > CLEAR_CHEER &&
      t(`wave:feel.${cheer > 0.5 ? 'bright' : 'dark'}`),
    bpm && t('wave:feel.bpm', { bpm: Math.round(bpm) }),
  );
}

/** A reason as `{ title, caption }`. A kind that a newer server has added has neither. */
function reasonLabels(t, reason) {
  const key = `wave:reasons.${reason.kind}`;
  const values = {
    ...reason,
    context: reason.seedKind ?? (reason.lastAt ? undefined : 'undated'),
    lastAt: reason.lastAt && new Date(reason.lastAt),
    setting: reason.setting && t(settingKey(reason.setting, reason.value)),
  };
  return {
    title: t(`${key}.title`, { ...values, defaultValue: '' }),
    caption: reason.feel
      ? describeFeel(t, reason)
      : t(`${key}.caption`, { ...values, defaultValue: '' }),
  };
}

/** The `{ title, caption }` of each reason, the weightiest first. There is always one. */
export function wordReasons(t, details) {
  const worded = details
    .map(reason => reasonLabels(t, reason))
    .filter(({ title }) => title);
  return worded.length > 0 ? worded : [reasonLabels(t, { kind: 'unknown' })];
}

/** The weightiest reason as a headline, over the others. */
export function Reasons({ details }) {
  const styles = useStyles();
  const { t } = useTranslation('wave');
  const lines = wordReasons(t, details);
  return (
    <View role="list" aria-label={t('picked.reasons')}>
      {lines.map(({ title, caption }, place) => (
        <View
          accessible
          key={place}
          role="listitem"
          style={place === 0 ? styles.first : styles.other}
        >
          <Text variant={place === 0 ? 'headline' : 'row'}>{title}</Text>
          {caption && caption !== lines[place - 1]?.caption ? (
            <Text variant="caption" tone="secondary">
              {caption}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  first: { gap: 4, paddingBottom: 6 },
  other: {
    marginTop: 12,
    paddingTop: 12,
    gap: 1,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
