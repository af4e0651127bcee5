import xor from 'lodash/xor.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INVITE_DAYS } from '../../../protocol/accounts.js';
import { createInvite } from '../../account/householdApi.js';
import { FolderSwitches } from '../../components/members/FolderSwitches.jsx';
import { useHouseholdChange } from '../../components/members/useHousehold.js';
import { useShowInvite } from '../../components/members/useShowInvite.js';
import { Button } from '../../components/ui/Button.jsx';
import { SheetTitle } from '../../components/ui/SheetTitle.jsx';
import { Slider } from '../../components/ui/Slider.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { FailureNote } from '../../components/ui/TextField.jsx';

export function NewInviteSheet({ folders }) {
  const { t } = useTranslation('members');
  const [expiresInDays, setDays] = useState(INVITE_DAYS.default);
  // Until a switch is touched the server chooses: the main folder, even one not yet set.
  const [folderIds, setFolderIds] = useState(undefined);
  const mainIds = folders
    .filter(({ kind }) => kind === 'main')
    .map(({ id }) => id);
  const create = useHouseholdChange(createInvite, {
    onSuccess: useShowInvite(),
  });
  const days = t('invite.days', { count: expiresInDays });
  return (
    <>
      <SheetTitle title={t('invite.new')} caption={t('invite.newHint')} />
      <View style={styles.validity}>
        <Text variant="row">{t('invite.validFor')}</Text>
        <Slider
          label={t('invite.validFor')}
          min={INVITE_DAYS.min}
          max={INVITE_DAYS.max}
          step={1}
          value={expiresInDays}
          valueText={days}
          onChange={setDays}
          style={styles.slider}
        />
        <Text variant="row" style={styles.days}>
          {days}
        </Text>
      </View>
      {folders.length > mainIds.length && (
        <FolderSwitches
          folders={folders}
          chosenIds={folderIds ?? mainIds}
          onSwitch={id => setFolderIds(xor(folderIds ?? mainIds, [id]))}
        />
      )}
      <FailureNote error={create.error} />
      <Button
        title={t('invite.create')}
        busy={create.isPending}
        onPress={() => create.mutate({ expiresInDays, folderIds })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  validity: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  slider: { flex: 1 },
  days: { minWidth: 58, textAlign: 'right' },
});
