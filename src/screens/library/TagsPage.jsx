import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../components/library/tiles/Tile.jsx';
import { PagedGrid } from '../../components/library/tiles/TileGrid.jsx';
import { useSorting } from '../../components/library/useSorting.js';
import { Notice } from '../../components/ui/Notice.jsx';
import { useLink } from '../../hooks/useLink.js';
import { SectionPage } from './SectionPage.jsx';

const PAGES = {
  genres: genre => ['Genre', { genre }],
  composers: composer => ['Composer', { composer }],
};

const TagTile = memo(({ kind, tag, size }) => {
  const { t } = useTranslation('library');
  return (
    <Tile
      title={tag.name}
      caption={t('count.tracks', { count: tag.trackCount })}
      artworkUrls={tag.artworkUrls}
      size={size}
      {...useLink(...PAGES[kind](tag.name))}
    />
  );
});

/** All genres or composers, as a grid of mosaics. */
export function TagsPage({ kind, icon }) {
  const { t } = useTranslation('library', { keyPrefix: kind });
  const sorting = useSorting(kind, ['name', 'size']);
  return (
    <SectionPage title={t('title')}>
      {header => (
        <PagedGrid
          kind={kind}
          sorting={sorting}
          header={header}
          renderTile={(tag, size) => (
            <TagTile kind={kind} tag={tag} size={size} />
          )}
          empty={
            <Notice icon={icon} title={t('empty')} caption={t('emptyHint')} />
          }
        />
      )}
    </SectionPage>
  );
}
