import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics.js';
import { BRAND } from '../../theme/palettes.js';
import { Cover } from '../ui/Cover.jsx';
import { Tappable } from '../ui/Tappable.jsx';
import { Text } from '../ui/Text.jsx';

const ROW = { first: 146, others: 116, gap: 18 };
// As shares of the fan's width. The first lies on top.
const FAN = [
  { size: 0.58, right: 0.42 },
  { size: 0.47, right: 0.19 },
  { size: 0.37, right: 0 },
];

const CoverOf = ({ track, size, style }) => (
  <Cover
    artworkUrl={track.artworkUrl}
    name={track.albumTitle}
    size={size}
    style={[styles.cover, style]}
  />
);

function Label() {
  const { t } = useTranslation('wave');
  return (
    <Text variant="label" tone={BRAND.cream} lines={1}>
      {t('comingUp')}
    </Text>
  );
}

function Pick({ track, size, label, onPress }) {
  const Frame = onPress ? Tappable : View;
  return (
    <View style={{ width: size }}>
      <Frame
        {...(onPress && { feedback: 'shrink', label, onPress })}
        style={styles.pick}
      >
        <CoverOf track={track} size={size} />
      </Frame>
      <Text variant="row" tone={BRAND.cream} lines={1} style={styles.title}>
        {track.title}
      </Text>
      <Text variant="caption" tone={BRAND.strand} lines={1}>
        {track.artistName}
      </Text>
    </View>
  );
}

/** For a wide card: the first of `picks` large, then as many as fit `width`. Each is `{ key, track, label?, onPress? }`. */
export function ComingRow({ picks, width }) {
  const fitting = Math.floor((width - ROW.first) / (ROW.others + ROW.gap));
  const [first, ...others] = picks
    .slice(0, Math.max(0, 1 + fitting))
    .map(({ key, ...pick }, at) => (
      <Pick key={key} {...pick} size={at === 0 ? ROW.first : ROW.others} />
    ));
  return (
    first && (
      <View
        style={[
          styles.row,
          { width: ROW.first + fitting * (ROW.others + ROW.gap) },
        ]}
      >
        {first}
        {others.length > 0 && (
          <View style={styles.later}>
            <Label />
            <View style={styles.row}>{others}</View>
          </View>
        )}
      </View>
    )
  );
}

/** For a phone's card: the covers of the first few `picks`, one behind the other. */
export function ComingFan({ picks, width }) {
  const { t } = useTranslation('wave');
  return (
    picks.length > 0 && (
      <View
        accessible
        role="img"
        aria-label={t('comingUpNext', { title: picks[0].track.title })}
        style={[styles.fan, { width }]}
      >
        <Label />
        <View style={[styles.stack, { height: width * FAN[0].size }]}>
          {picks.slice(0, FAN.length).map(({ key, track }, depth) => (
            <CoverOf
              key={key}
              track={track}
              size={Math.round(width * FAN[depth].size)}
              style={[
                styles.fanned,
                { right: width * FAN[depth].right, zIndex: FAN.length - depth },
              ]}
            />
          ))}
        </View>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  cover: { borderWidth: 0, boxShadow: BRAND.coverShadow },
  row: { flexDirection: 'row', gap: ROW.gap },
  later: { justifyContent: 'space-between' },
  pick: {
    marginBottom: 8,
    borderRadius: RADIUS.cover,
    outlineColor: BRAND.cream,
  },
  title: { fontSize: 14, lineHeight: 18 },
  fan: { gap: 9 },
  stack: { justifyContent: 'center' },
  fanned: { position: 'absolute' },
});
