import { StyleSheet, View } from 'react-native';
import { Cover, coverRadius } from '../ui/Cover.jsx';

/** Four covers in a square, or the first alone where there are fewer. */
export function PlaylistCover({
  playlist: { name, artworkUrls },
  size,
  style,
}) {
  if (artworkUrls.length < 4) {
    return (
      <Cover
        name={name}
        artworkUrl={artworkUrls[0]}
        size={size}
        style={style}
      />
    );
  }
  return (
    <View
      style={[
        styles.grid,
        { width: size, borderRadius: coverRadius(size) },
        style,
      ]}
    >
      {artworkUrls.slice(0, 4).map(url => (
        <Cover
          key={url}
          artworkUrl={url}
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
