import FileUp from 'lucide-react-native/icons/file-up';
import Import from 'lucide-react-native/icons/import';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button.jsx';
import { Card } from '../../../components/ui/Card.jsx';
import { Notice } from '../../../components/ui/Notice.jsx';
import { ProgressBar } from '../../../components/ui/Progress.jsx';
import { Spinner } from '../../../components/ui/Spinner.jsx';
import { useErrorText } from '../../../hooks/useErrorText.js';
import { removeImport } from '../../../imports/importsApi.js';
import { importTitle } from '../importTitle.js';
import { Step } from '../Step.jsx';
import { isAtWork, useImportAction } from '../useImports.js';
import { Preview } from './Preview.jsx';

function Working({ icon, work, progress, onCancel }) {
  const { t } = useTranslation('imports');
  const title = t(`work.${work}`);
  return (
    <Notice
      role="status"
      icon={icon}
      title={title}
      caption={t(work === 'sending' ? 'work.stay' : 'work.mayLeave')}
    >
      <View style={styles.progress}>
        {progress > 0 ? (
          <ProgressBar label={title} value={progress} />
        ) : (
          <Spinner />
        )}
        {onCancel && (
          <Button
            compact
            kind="quiet"
            title={t('common:cancel')}
            onPress={onCancel}
            style={styles.cancel}
          />
        )}
      </View>
    </Notice>
  );
}

function Failure({ error, onClose }) {
  const errorText = useErrorText();
  const { t } = useTranslation('imports');
  const look =
    error.code === 'whose_is_whose'
      ? { icon: UsersRound, title: t('whose.read') }
      : { icon: TriangleAlert, title: t('failed') };
  return (
    <Notice role="alert" caption={errorText(error)} {...look}>
      <Button
        compact
        kind="quiet"
        title={t('common:close')}
        onPress={onClose}
      />
    </Notice>
  );
}

function Upload({ upload: { error, dismiss } }) {
  return error ? (
    <Failure error={error} onClose={dismiss} />
  ) : (
    <Working icon={FileUp} work="sending" onCancel={dismiss} />
  );
}

function OpenImport({ found, onDone }) {
  const { t } = useTranslation('imports');
  const removing = useImportAction(removeImport);
  const remove = () => removing.mutate(found.id);
  if (!found) {
    return (
      <Notice icon={ListChecks} title={t('empty')} caption={t('emptyHint')} />
    );
  }
  if (isAtWork(found)) {
    return (
      <Working
        icon={Import}
        work={found.undoing ? 'undoing' : found.state}
        progress={found.progress}
        onCancel={found.state === 'reading' && remove}
      />
    );
  }
  return found.state === 'failed' ? (
    <Failure
      error={{ code: found.problem, values: found.values }}
      onClose={remove}
    />
  ) : (
    <Preview
      key={found.id + found.state}
      found={found}
      onCancel={remove}
      onDone={onDone}
    />
  );
}

export function ImportStep({ found, upload, onDone }) {
  const { t } = useTranslation('imports');
  return (
    <Step
      number={2}
      title={t('steps.check')}
      aside={upload.isShown ? upload.name : found && importTitle(t, found)}
    >
      <Card style={styles.card}>
        {upload.isShown ? (
          <Upload upload={upload} />
        ) : (
          <OpenImport found={found} onDone={onDone} />
        )}
      </Card>
    </Step>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 280, justifyContent: 'center', gap: 16 },
  progress: { width: 240, gap: 18 },
  cancel: { alignSelf: 'center' },
});
