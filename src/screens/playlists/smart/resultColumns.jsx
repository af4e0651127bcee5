import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RATING_PER_STAR, STARS } from '../../../../protocol/marks.js';
import { Icon } from '../../../components/ui/Icon.jsx';
import { Text } from '../../../components/ui/Text.jsx';
import { clockTime } from '../../../i18n/durations.js';
import { firstYear } from '../../../library/releases.js';
import { themedStyles } from '../../../theme/theme.js';

const month = (t, at) => (at ? t('month', { at: new Date(at) }) : t('never'));

const WORDS = {
  playCount: (t, track) => t('number', { count: track.playCount }),
  lastPlayed: (t, track) => month(t, track.lastPlayedAt),
  dateAdded: (t, track) => month(t, track.addedAt),
  firstYear: (t, track) => firstYear(track),
  year: (t, track) => track.year,
  genre: (t, track) => track.genres.join(', '),
  codec: (t, track) => track.codec.toUpperCase(),
  bpm: (t, { bpm }) => bpm && Math.round(bpm),
  duration: (t, track) => clockTime(track.durationMs),
};

/** The last `count` of the fields that a track can show, or else its length. */
export function columnsFor(fields, count) {
  const shown = fields.filter(field => field === 'rating' || WORDS[field]);
  return shown.length > 0
    ? uniq(shown.reverse()).slice(0, count).reverse()
    : ['duration'];
}

function Rating({ rating }) {
  const { t } = useTranslation('info');
  const count = rating / RATING_PER_STAR;
  return (
    <View
      role="img"
      aria-label={t('stars', { count })}
      style={useStyles().stars}
    >
      {range(STARS).map(at => (
        <Icon
          key={at}
          glyph={Star}
          size={13}
          filled={at < count}
          tone={at < count ? 'accent' : 'outline'}
        />
      ))}
    </View>
  );
}

export function TrackValues({ track, columns }) {
  const styles = useStyles();
  const { t } = useTranslation('rules');
  return columns.map(field =>
    field === 'rating' ? (
      <Rating key={field} rating={track.rating} />
    ) : (
      <Text
        key={field}
        variant="caption"
        tone="secondary"
        lines={1}
        style={styles.column}
      >
        {WORDS[field](t, track)}
      </Text>
    ),
  );
}

export function ColumnHeads({ columns }) {
  const styles = useStyles();
  const { t } = useTranslation('rules');
  return (
    <View aria-hidden style={styles.heads}>
      <Text variant="label" tone="secondary" style={styles.fill}>
        {t('track')}
      </Text>
      {columns.map(field => (
        <Text
          key={field}
          variant="label"
          tone="secondary"
          style={styles.column}
        >
          {t(`fields.${field}`)}
        </Text>
      ))}
    </View>
  );
}

const COLUMN_WIDTH = 82;

const useStyles = themedStyles(colors => ({
  heads: {
    marginTop: 16,
    marginBottom: 4,
    paddingBottom: 8,
    flexDirection: 'row',
    gap: 12,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  fill: { flex: 1 },
  column: { width: COLUMN_WIDTH, textAlign: 'right' },
  stars: {
    width: COLUMN_WIDTH,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: 1,
  },
}));
