import escapeRegExp from 'lodash/escapeRegExp.js';
import { StyleSheet, View } from 'react-native';
import { ArtistLink } from '../../components/library/ArtistLink.jsx';
import { Text } from '../../components/ui/Text.jsx';

/** The credit as each artist with the `joiner` after them: "Ash" and " & ", then "Elm". */
function creditParts({ artistId, artistName, artists = [] }) {
  if (artists.length < 2) {
    return [{ id: artistId, name: artistName }];
  }
  const names = artists.map(({ name }) => escapeRegExp(name));
  const joiners =
    new RegExp(`^${names.join('(.+)')}$`, 'i').exec(artistName)?.slice(1) ??
    artists.slice(1).map(() => ', ');
  return artists.map((artist, at) => ({ ...artist, joiner: joiners[at] }));
}

/** An album's credit, in which each name leads to its artist. */
export function AlbumArtists({ album }) {
  return (
    <View style={styles.credit}>
      {creditParts(album).map(({ id, name, joiner }) => (
        <View key={id} style={styles.part}>
          <ArtistLink artistId={id} style={styles.name}>
            <Text variant="block" tone="accent">
              {name}
            </Text>
          </ArtistLink>
          {joiner && (
            <Text variant="block" tone="secondary">
              {joiner}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  credit: { zIndex: 1, flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  part: { flexDirection: 'row', maxWidth: '100%' },
  name: { flexShrink: 1 },
});
