import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IMPORT_KINDS } from '../../../../protocol/imports.js';
import { Button } from '../../../components/ui/Button.jsx';
import { Icon } from '../../../components/ui/Icon.jsx';
import { Row } from '../../../components/ui/Row.jsx';
import { joinFacts } from '../../../i18n/joinFacts.js';
import { asRequest, countAgreed } from '../../../imports/choices.js';
import { applyImport } from '../../../imports/importsApi.js';
import { useImportAction } from '../useImports.js';
import { useUndo } from '../useUndo.js';

function StatusLine({ icon, title, caption, lesser, main }) {
  return (
    <View style={styles.line}>
      <Row
        role="status"
        leading={<Icon glyph={icon} tone="success" />}
        title={title}
        caption={caption}
        style={styles.words}
      />
      <View style={styles.buttons}>
        <Button compact kind="quiet" style={styles.lesser} {...lesser} />
        <Button compact style={styles.main} {...main} />
      </View>
    </View>
  );
}

export function Decision({ found, choices, onCancel }) {
  const { t } = useTranslation('imports');
  const applying = useImportAction(applyImport);
  const brings = kind =>
    found.totals[kind] > 0 || countAgreed(choices, found) > 0;
  return (
    <StatusLine
      icon={ShieldCheck}
      title={t('unwritten')}
      caption={t('unwrittenHint')}
      lesser={{
        title: t('common:cancel'),
        disabled: applying.isPending,
        onPress: onCancel,
      }}
      main={{
        title: t('bring'),
        disabled: !choices.kinds.some(brings),
        busy: applying.isPending,
        onPress: () => applying.mutate({ id: found.id, ...asRequest(choices) }),
      }}
    />
  );
}

export function Brought({ found, onDone }) {
  const { t } = useTranslation('imports');
  const facts = IMPORT_KINDS.filter(
    kind => found.kinds.includes(kind) && found.totals[kind] > 0,
  ).map(kind => t(`kinds.${kind}`, { count: found.totals[kind] }));
  return (
    <StatusLine
      icon={CircleCheck}
      title={t('brought')}
      caption={joinFacts(...facts)}
      lesser={useUndo(found)}
      main={{ title: t('done'), onPress: onDone }}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 16,
    rowGap: 6,
  },
  words: { flexGrow: 99, flexBasis: 240 },
  buttons: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
  },
  lesser: { flexGrow: 1 },
  main: { flexGrow: 99, paddingHorizontal: 22 },
});
