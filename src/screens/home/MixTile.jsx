import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Cover } from '../../components/ui/Cover.jsx';
import { Tappable } from '../../components/ui/Tappable.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { WaveLines } from '../../components/ui/WaveLines.jsx';
import {
  useStartWave,
  useStartWaveWith,
} from '../../components/wave/useWaveActions.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { RADIUS } from '../../theme/metrics.js';
import { BRAND, DEEP_GROUNDS } from '../../theme/palettes.js';
import { FONTS } from '../../theme/typography.js';

// As shares of the tile, by how many covers there are. The first lies on top.
const FANS = [
  [],
  [{ size: 0.56, left: 0.22, top: 0.37 }],
  [
    { size: 0.56, left: 0.12, top: 0.37 },
    { size: 0.44, left: 0.44, top: 0.43 },
  ],
  [
    { size: 0.56, left: 0.22, top: 0.37 },
    { size: 0.44, left: 0.08, top: 0.43 },
    { size: 0.44, left: 0.48, top: 0.43 },
  ],
];
const SHORT_NAME_LETTERS = 10;

function MixPicture({ mix: { name, artworkUrls }, place, size }) {
  const fontSize = size * (name.length > SHORT_NAME_LETTERS ? 0.108 : 0.145);
  const backgroundColor = DEEP_GROUNDS[place % DEEP_GROUNDS.length];
  const padding = size * 0.08;
  return (
    <View style={[styles.picture, { height: size, padding, backgroundColor }]}>
      {artworkUrls.length === 0 && <WaveLines style={styles.lines} />}
      <Text
        tone={BRAND.cream}
        lines={name.length > SHORT_NAME_LETTERS ? 2 : 1}
        allowFontScaling={false}
        style={[styles.name, { fontSize, lineHeight: fontSize * 1.22 }]}
      >
        {name}
      </Text>
      {FANS[artworkUrls.length].map((share, depth) => (
        <Cover
          key={depth}
          artworkUrl={artworkUrls[depth]}
          size={Math.round(size * share.size)}
          style={[
            styles.cover,
            depth === 0 && styles.onTop,
            { left: size * share.left, top: size * share.top },
          ]}
        />
      ))}
    </View>
  );
}

/** A press starts a wave that keeps to the mix's genre, or that sets out from its artist. */
export function MixTile({ mix, place, size }) {
  const { t } = useTranslation('home');
  const startFrom = useStartWave();
  const startWith = useStartWaveWith();
  const { kind, id, artistNames } = mix;
  const name = t('mixes.name', { name: mix.name });
  const isGenre = kind === 'genre';
  const start = () =>
    isGenre
      ? startWith({ rules: { all: [{ is: { genre: id } }] }, name })
      : startFrom({ kind, id, name });
  return (
    <View style={[styles.tile, { width: size }]}>
      <Tappable
        feedback="shrink"
        label={t('mixes.play', { name: mix.name })}
        onPress={start}
        style={styles.button}
      >
        <MixPicture mix={mix} place={place} size={size} />
      </Tappable>
      <Text variant="caption" tone="secondary" lines={2}>
        {isGenre ? joinFacts(...artistNames) : t('mixes.aroundArtist')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 9 },
  button: { borderRadius: RADIUS.cover },
  picture: { overflow: 'hidden', borderRadius: RADIUS.cover },
  name: { fontFamily: FONTS.serif },
  lines: { position: 'absolute', top: '45%', bottom: '15%', left: 0, right: 0 },
  cover: { position: 'absolute', borderWidth: 0, boxShadow: BRAND.coverShadow },
  onTop: { zIndex: 1 },
});
