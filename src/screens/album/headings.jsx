import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import Disc from 'lucide-react-native/icons/disc-3';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RingButton } from '../../components/library/PlayButtons.jsx';
import { Icon } from '../../components/ui/Icon.jsx';
import { GroupHeading, Heading, Text } from '../../components/ui/Text.jsx';
import { useIsComputer } from '../../hooks/useLayout.js';
import { roughLength } from '../../i18n/durations.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { romanNumeral } from '../../i18n/romanNumeral.js';
import { discsOf, movementTitle, worksOf } from '../../library/albumOutline.js';
import { themedStyles } from '../../theme/theme.js';

// The numbers of an opera would not fit their column.
const ROMAN_UP_TO = 17;

function DiscHeading({ disc: { number, subtitle } }) {
  const { t } = useTranslation('library');
  return (
    <View style={useStyles().disc}>
      <Icon glyph={Disc} size={15} tone="secondary" />
      <GroupHeading lines={useIsComputer() ? 1 : 2} style={useStyles().cut}>
        {joinFacts(t('disc', { number }), subtitle)}
      </GroupHeading>
    </View>
  );
}

function WorkHeading({ work: { name, composers, tracks }, onPlay }) {
  const styles = useStyles();
  const { t } = useTranslation('library');
  const inTable = useIsComputer();
  return (
    <View style={[styles.work, !inTable && styles.overRows]}>
      <View style={[styles.words, inTable && styles.oneLine]}>
        <Heading
          level={2}
          variant="block"
          lines={inTable ? 1 : 3}
          style={styles.cut}
        >
          {name}
        </Heading>
        <Text
          variant="caption"
          tone="secondary"
          lines={1}
          style={inTable && styles.cutFirst}
        >
          {joinFacts(...composers, roughLength(t, sumBy(tracks, 'durationMs')))}
        </Text>
      </View>
      <RingButton
        filled
        icon={Play}
        tone="accent"
        iconSize={inTable ? 12 : 15}
        label={t('playWork', { name })}
        onPress={() => onPlay(tracks)}
        // A table is one stop for the Tab key.
        {...(inTable && { size: 28, tabIndex: -1 })}
      />
    </View>
  );
}

function movementLabels({ tracks }) {
  const isRoman = tracks.every(track => track.movementNumber <= ROMAN_UP_TO);
  return tracks.map(track => {
    const number = track.movementNumber;
    return [
      track.id,
      {
        title: movementTitle(track),
        number: number && isRoman ? romanNumeral(number) : number,
      },
    ];
  });
}

/** The `groups` and `shownAs` by which a TrackList shows an album's discs, and its works with their movements. */
export function headingsOf(album, onPlayWork) {
  const works = worksOf(album.tracks);
  const headed = [
    ...discsOf(album).map(disc => ({
      position: disc.position,
      lines: 1.25,
      heading: <DiscHeading disc={disc} />,
    })),
    ...works.map(work => ({
      position: work.position,
      lines: 1.75,
      heading: <WorkHeading work={work} onPlay={onPlayWork} />,
    })),
  ];
  // So that the piece after a work does not pass for its last movement.
  const gaps = works
    .map(({ position, tracks }) => position + tracks.length)
    .filter(
      end =>
        end < album.tracks.length &&
        !headed.some(({ position }) => position === end),
    )
    .map(position => ({ position, lines: 0.75 }));
  return {
    groups: sortBy([...headed, ...gaps], 'position'),
    shownAs: Object.fromEntries(works.flatMap(movementLabels)),
  };
}

const useStyles = themedStyles(colors => ({
  disc: {
    paddingTop: 18,
    paddingBottom: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  work: {
    marginBottom: 2,
    paddingBottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  overRows: { paddingTop: 16, paddingBottom: 10 },
  words: { flex: 1, gap: 2 },
  oneLine: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  cut: { flexShrink: 1 },
  cutFirst: { flexShrink: 1000 },
}));
