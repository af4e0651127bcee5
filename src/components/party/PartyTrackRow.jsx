import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { describeSubject } from '../library/facts.js';
import { Cover } from '../ui/Cover.jsx';
import { Row } from '../ui/Row.jsx';
import { Text } from '../ui/Text.jsx';

/** A track's row without the library's menu, since the track may be in somebody else's folder. */
export function PartyTrackRow({ track, coverSize = 44, ...row }) {
  const { t } = useTranslation();
  const { title, caption, cover } = describeSubject(t, { track });
  return (
    <Row
      lines={1}
      leading={<Cover {...cover} size={coverSize} />}
      title={title}
      caption={caption}
      {...row}
    />
  );
}

/** The name of whoever added a track. */
export function AddedBy({ person }) {
  const styles = useStyles();
  const { t } = useTranslation('party');
  return (
    <View
      accessible
      role="img"
      aria-label={t('addedBy', { name: person.username })}
      style={styles.chip}
    >
      <Text variant="caption" tone="accent" lines={1}>
        {person.username}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  chip: {
    maxWidth: 96,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tinted,
  },
}));
