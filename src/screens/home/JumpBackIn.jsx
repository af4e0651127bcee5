import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Shelf } from '../../components/library/tiles/Shelf.jsx';
import { fitTiles, TILE_GAP } from '../../components/library/tiles/Tile.jsx';
import { SectionAction } from '../../components/ui/Section.jsx';
import { keyOfRecent } from '../../home/recentsIn.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useLink } from '../../hooks/useLink.js';
import { useOnline } from '../../hooks/useServices.js';
import { RecentCard } from './RecentCard.jsx';

const CARD = { minWidth: 250, mostOnLine: 7 };

/** Swiped on a phone. A wide page shows one line, until "See all" unfolds the rest. */
export function JumpBackIn({ recents, width }) {
  const { t } = useTranslation('home');
  const isFitted = useLayout().wide && width > 0;
  const online = useOnline();
  const toHistory = useLink('History');
  const [showsAll, setShowsAll] = useState(false);
  const { columns, size } = isFitted
    ? fitTiles(width, Math.max(CARD.minWidth, width / CARD.mostOnLine))
    : { columns: recents.length, size: CARD.minWidth };
  const shown = showsAll ? recents : recents.slice(0, columns);
  return (
    recents.length > 0 && (
      <Shelf
        title={t('recents.title')}
        fit={{ columns: shown.length }}
        total={recents.length}
        onSeeAll={() => setShowsAll(true)}
        action={
          online && (
            <View style={styles.history}>
              <SectionAction
                title={t('library:history.title')}
                {...toHistory}
              />
            </View>
          )
        }
      >
        <View style={[styles.cards, isFitted && [styles.wrapped, { width }]]}>
          {shown.map(recent => (
            <RecentCard
              key={keyOfRecent(recent)}
              recent={recent}
              width={size}
            />
          ))}
        </View>
      </Shelf>
    )
  );
}

const styles = StyleSheet.create({
  history: { marginLeft: 12 },
  cards: { flexDirection: 'row', gap: TILE_GAP },
  wrapped: { flexWrap: 'wrap' },
});
