import { StyleSheet, View } from 'react-native';
import { Cover, coverRadius } from './Cover.jsx';

// Which cover each quarter shows, so that one that repeats lies across the diagonal.
const QUARTERS = { 2: [0, 1, 1, 0], 3: [0, 1, 2, 0], 4: [0, 1, 2, 3] };

/** Several covers in one square, or one alone. */
export function Mosaic({ artworkUrls, style, ...cover }) {
  const quarters = QUARTERS[Math.min(artworkUrls.length, 4)];
  if (!quarters) {
    return <Cover artworkUrl={artworkUrls[0]} style={style} {...cover} />;
  }
  const { size, round } = cover;
  const borderRadius = round ? size / 2 : coverRadius(size);
  return (
    <View
      style={[styles.grid, { width: size, height: size, borderRadius }, style]}
    >
      {quarters.map((shown, quarter) => (
        <Cover
          key={quarter}
          artworkUrl={artworkUrls[shown]}
          size={size / 2}
          style={styles.quarter}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  quarter: { borderRadius: 0, borderWidth: 0 },
});
