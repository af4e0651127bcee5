import BookHeadphones from 'lucide-react-native/icons/book-headphones';
import TreePine from 'lucide-react-native/icons/tree-pine';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/ui/Card.jsx';
import { Row, RowLink } from '../../components/ui/Row.jsx';
import { useServerChange } from '../../hooks/useServerChange.js';
import { useListener } from '../../hooks/useServices.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { defaultKeepOutsQuery, putLetIn } from '../../wave/waveApi.js';

const ICONS = { spoken: BookHeadphones, christmas: TreePine };

function KindRow({ kind, trackCount, letIn, inSeason }) {
  const { t } = useTranslation('wave');
  const { api, toasts } = useListener();
  const change = useServerChange(
    defaultKeepOutsQuery(api).queryKey,
    () => putLetIn(api, { kind, letIn: !letIn }),
    { onError: toasts.showFailure },
  );
  const name = t(`keptOut.${kind}.title`);
  const verb = letIn ? 'keepOut' : 'letIn';
  const state = letIn ? 'letIn' : inSeason ? 'inSeason' : 'out';
  return (
    <Row
      icon={ICONS[kind]}
      title={name}
      caption={joinFacts(
        t('library:count.tracks', { count: trackCount }),
        t(`keptOut.${kind}.${state}`),
      )}
      action={
        <RowLink
          title={t(`keptOut.${verb}`)}
          label={t(`keptOut.${verb}Named`, { name })}
          busy={change.isPending}
          onPress={() => change.mutate()}
        />
      }
    />
  );
}

/** Spoken word and Christmas music, which stay out of a wave until they are let in. */
export function DefaultKeepOuts({ items }) {
  const { t } = useTranslation('wave');
  return (
    <RowGroup label={t('keptOut.unlessAsked')}>
      {items.map(item => (
        <KindRow key={item.kind} {...item} />
      ))}
    </RowGroup>
  );
}
