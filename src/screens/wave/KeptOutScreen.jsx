import { useQuery } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import Disc from 'lucide-react-native/icons/disc-3';
import Music from 'lucide-react-native/icons/music';
import Tag from 'lucide-react-native/icons/tag';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/ui/Card.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { Page } from '../../components/ui/Page.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { Row, RowLink } from '../../components/ui/Row.jsx';
import { useListener } from '../../hooks/useServices.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { defaultKeepOutsQuery, keepOutsQuery } from '../../wave/waveApi.js';
import { DefaultKeepOuts } from './DefaultKeepOuts.jsx';

const ICONS = { track: Music, album: Disc, artist: User, genre: Tag };

function KeptOutRow({ entry }) {
  const { t } = useTranslation('wave');
  const { wave } = useListener();
  return (
    <Row
      lines={2}
      icon={ICONS[entry.kind]}
      title={entry.name}
      caption={joinFacts(t(`kinds.${entry.kind}`), entry.detail)}
      action={
        <RowLink
          title={t('keptOut.letBack')}
          label={t('keptOut.letBackNamed', { name: entry.name })}
          onPress={() => wave.letBackIn(entry)}
        />
      }
    />
  );
}

export default function KeptOutScreen() {
  const { t } = useTranslation('wave');
  const { api } = useListener();
  const query = useQuery(keepOutsQuery(api));
  const defaults = useQuery(defaultKeepOutsQuery(api));
  return (
    <Page narrow refreshable title={t('keptOut.title')}>
      {query.data && (
        <QueryResult query={defaults}>
          {({ items }) => <DefaultKeepOuts items={items} />}
        </QueryResult>
      )}
      <QueryResult query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <RowGroup label={t('keptOut.label')}>
              {items.map(entry => (
                <KeptOutRow key={entry.id} entry={entry} />
              ))}
            </RowGroup>
          ) : (
            <Notice
              icon={Ban}
              title={t('keptOut.none')}
              caption={t('keptOut.noneHint')}
            />
          )
        }
      </QueryResult>
    </Page>
  );
}
