import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/ui/Button.jsx';
import { SheetTitle } from '../components/ui/SheetTitle.jsx';
import { FailureNote } from '../components/ui/TextField.jsx';

/** Asks before something that cannot be undone. If `onConfirm` rejects, it stays open and says why. */
export function QuestionSheet({
  question,
  detail,
  verb,
  onConfirm,
  close,
  children,
}) {
  const { t } = useTranslation();
  const action = useMutation({ mutationFn: async () => onConfirm() });
  return (
    <>
      <SheetTitle title={question} caption={detail} />
      {children}
      <FailureNote error={action.error} />
      <View style={styles.buttons}>
        <Button
          kind="quiet"
          title={t('cancel')}
          onPress={close}
          style={styles.button}
        />
        <Button
          kind="danger"
          title={verb}
          busy={action.isPending}
          onPress={() => action.mutate(undefined, { onSuccess: close })}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, flexBasis: 130 },
});
