import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { themedStyles } from '../../theme/theme.js';
import { useMark } from '../listening/useMark.js';
import { Text } from '../ui/Text.jsx';

/** "Today", "Yesterday", "Mar 12", or in another year "May 2019". */
function describeDay(t, at, nowMs) {
  const [date, today, yesterday] = [at, nowMs, nowMs].map(
    time => new Date(time),
  );
  yesterday.setDate(today.getDate() - 1);
  const named = {
    [today.toDateString()]: 'today',
    [yesterday.toDateString()]: 'yesterday',
  }[date.toDateString()];
  const year =
    date.getFullYear() === today.getFullYear() ? 'thisYear' : 'otherYear';
  return t(`day.${named ?? year}`, { date });
}

function Figure({ value, label }) {
  return (
    <View accessible style={useStyles().figure}>
      <Text variant="block">{value}</Text>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
    </View>
  );
}

/** How often and when a track was played and, where its details are at hand, when it was added. */
export function PlayFigures({ track }) {
  const styles = useStyles();
  const { t } = useTranslation('info');
  const { clock } = useServices().platform;
  const [count = 0] = useMark({ track }, 'playCount');
  const [lastPlayedAt] = useMark({ track }, 'lastPlayedAt');
  const day = at => (at ? describeDay(t, at, clock.now()) : t('day.never'));
  return (
    <View style={styles.figures}>
      <Figure
        value={t('library:number', { count })}
        label={t('plays', { count })}
      />
      <Figure value={day(lastPlayedAt)} label={t('lastPlayed')} />
      {track.addedAt && (
        <Figure value={day(track.addedAt)} label={t('added')} />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  figures: {
    paddingTop: 14,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 8,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  figure: { flexGrow: 1, paddingRight: 8, gap: 1 },
}));
