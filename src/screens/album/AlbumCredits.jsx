import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CreditList } from '../../components/info/Credits.jsx';
import { creditsOf } from '../../components/info/creditsOf.js';
import { Card } from '../../components/ui/Card.jsx';
import { Section, SectionAction } from '../../components/ui/Section.jsx';
import { useIsComputer } from '../../hooks/useLayout.js';
import { mainGenres } from '../../library/releases.js';

const AT_FIRST = { roles: 8, names: 3 };
const NAMED = ['composers', 'conductors', 'performers', 'labels'];

export const hasCredits = album =>
  NAMED.some(field => album[field]?.length > 0);

/** Who made an album. A long list shows its beginning, and the rest on request. */
export function AlbumCredits({ album }) {
  const { t } = useTranslation('info');
  const [isOpen, setOpen] = useState(false);
  const dense = useIsComputer();
  const all = creditsOf(t, {
    ...album,
    artists: [],
    moods: [],
    genres: mainGenres(album.tracks),
  });
  const first = all.slice(0, AT_FIRST.roles).map(({ label, entries }) => ({
    label,
    entries: entries.slice(0, AT_FIRST.names),
    isCut: entries.length > AT_FIRST.names,
  }));
  const hasMore = all.length > first.length || first.some(({ isCut }) => isCut);
  return (
    <Card style={styles.card}>
      <Section
        small
        title={t('credits')}
        action={
          hasMore && (
            <SectionAction
              title={t(isOpen ? 'library:readLess' : 'allCredits')}
              aria-expanded={isOpen}
              onPress={() => setOpen(!isOpen)}
            />
          )
        }
      >
        <CreditList credits={isOpen ? all : first} dense={dense} />
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 20, paddingBottom: 10 },
});
