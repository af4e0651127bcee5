import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  PLAYLIST_NAME_MAX,
  playlistNameProblem,
} from '../../../../protocol/playlists.js';
import { PlaylistCover } from '../../../components/playlists/PlaylistCover.jsx';
import { Icon } from '../../../components/ui/Icon.jsx';
import { IconTile } from '../../../components/ui/Row.jsx';
import { Heading, Text } from '../../../components/ui/Text.jsx';
import { FieldNote } from '../../../components/ui/TextField.jsx';
import { useLayout } from '../../../hooks/useLayout.js';
import { TEXT_VARIANTS, largestScaleOf } from '../../../theme/typography.js';
import { BoxedInput } from './BoxedInput.jsx';

export function EditorHeader({
  name,
  artworkUrls = [],
  showsProblems,
  onName,
}) {
  const { t } = useTranslation('rules');
  const { wide } = useLayout();
  const problem = showsProblems && playlistNameProblem(name);
  const variant = wide ? 'page' : 'headline';
  const size = wide ? 84 : 68;
  return (
    <View style={styles.header}>
      {artworkUrls.length > 0 ? (
        <PlaylistCover playlist={{ name, artworkUrls }} size={size} />
      ) : (
        <IconTile icon={Sparkles} size={size} />
      )}
      <View style={styles.words}>
        <View style={styles.kind}>
          <Icon glyph={Sparkles} size={14} tone="accent" />
          <Heading variant="label" tone="secondary">
            {t('playlists:smart')}
          </Heading>
        </View>
        <View style={styles.box}>
          <Text aria-hidden variant={variant} lines={1} style={styles.measure}>
            {name || t('nameIt')}
          </Text>
          <BoxedInput
            label={t('common:name')}
            invalid={Boolean(problem)}
            placeholder={t('nameIt')}
            autoCapitalize="sentences"
            maxFontSizeMultiplier={largestScaleOf('page')}
            value={name}
            onChangeText={onName}
            style={[
              TEXT_VARIANTS[variant],
              StyleSheet.absoluteFill,
              styles.name,
            ]}
          />
          <View style={styles.pencil}>
            <Icon glyph={Pencil} size={18} tone="secondary" />
          </View>
        </View>
        <FieldNote
          error={problem && t(`errors:${problem}`, { max: PLAYLIST_NAME_MAX })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 18,
  },
  words: { flex: 1, gap: 2 },
  kind: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  box: { maxWidth: '100%', alignSelf: 'flex-start', justifyContent: 'center' },
  // An input does not grow with its text, so an unseen copy sets its size.
  measure: { paddingRight: 52, paddingVertical: 7, opacity: 0 },
  name: {
    width: '100%',
    left: -9,
    paddingLeft: 8,
    paddingRight: 36,
    paddingVertical: 4,
    borderColor: 'transparent',
  },
  pencil: { position: 'absolute', right: 20, pointerEvents: 'none' },
});
