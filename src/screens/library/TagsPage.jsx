import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '../../components/library/DetailHeader.jsx';
import { Tile } from '../../components/library/Tile.jsx';
import { PagedGrid } from '../../components/library/TileGrid.jsx';
import { useSorting } from '../../components/library/useLibrary.js';
import { Notice } from '../../components/ui/Notice.jsx';
import { PageFrame } from '../../components/ui/Page.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { useLink } from '../../hooks/useLink.js';
import { SectionHead } from './LibraryHead.jsx';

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

/** All genres or composers, as a grid of mosaics. Beside a sidebar it is a section like Albums, with no Back. */
export function TagsPage({ kind, icon }) {
  const { t } = useTranslation('library', { keyPrefix: kind });
  const { fullRail } = useLayout();
  const header = () => !fullRail && <DetailHeader title={t('title')} />;
  const grid = (
    <PagedGrid
      kind={kind}
      sorting={useSorting(kind, ['name', 'size'])}
      header={header}
      renderTile={(tag, size) => <TagTile kind={kind} tag={tag} size={size} />}
      empty={<Notice icon={icon} title={t('empty')} caption={t('emptyHint')} />}
    />
  );
  return fullRail ? (
    <>
      <SectionHead title={t('title')} />
      {grid}
    </>
  ) : (
    <PageFrame>{grid}</PageFrame>
  );
}
