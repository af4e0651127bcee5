import { DetailHeader } from '../../components/library/DetailHeader.jsx';
import { PageFrame } from '../../components/ui/Page.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { SectionHead } from './LibraryHead.jsx';

/**
 * A section of the Library that has no tab. Beside a sidebar it looks like those that have, and
 * elsewhere it has Back. `children` is called with the `header` for its list.
 */
export function SectionPage({ title, children }) {
  const header = () => <DetailHeader title={title} />;
  return useLayout().fullRail ? (
    <>
      <SectionHead title={title} />
      {children()}
    </>
  ) : (
    <PageFrame>{children(header)}</PageFrame>
  );
}
