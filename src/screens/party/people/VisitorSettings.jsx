import { useMutation, useQuery } from '@tanstack/react-query';
import xor from 'lodash/xor.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FolderSwitches } from '../../../components/members/FolderSwitches.jsx';
import { usePartyLink } from '../../../components/party/useParty.js';
import { Card } from '../../../components/ui/Card.jsx';
import { LoadingRows } from '../../../components/ui/Loading.jsx';
import { QrCode } from '../../../components/ui/QrCode.jsx';
import { QueryResult } from '../../../components/ui/QueryResult.jsx';
import { SwitchRow } from '../../../components/ui/SwitchRow.jsx';
import { Text } from '../../../components/ui/Text.jsx';
import {
  fetchOwnFolders,
  letVisitorsIn,
  stopVisitors,
} from '../../../devices/party/visitorApi.js';
import { useListener } from '../../../hooks/useServices.js';

/** The visitors' folders, or null while none are let in, and the function that changes that at once. */
function useVisitorFolders({ visitors }) {
  const { party, toasts } = useListener();
  const { isPending, variables, mutate } = useMutation({
    mutationFn: ids => party.call(ids ? letVisitorsIn : stopVisitors, ids),
    scope: { id: 'party visitors' },
    onError: toasts.showFailure,
  });
  return [isPending ? variables : (visitors?.folderIds ?? null), mutate];
}

function Switches({ party, folders }) {
  const { t } = useTranslation('party', { keyPrefix: 'visitors' });
  const { sheets, toasts } = useListener();
  const [openIds, setOpenIds] = useVisitorFolders(party);
  const [plannedIds, setPlannedIds] = useState([folders[0].id]);
  const chosenIds = (openIds ?? plannedIds).filter(id =>
    folders.some(folder => folder.id === id),
  );

  function stop() {
    if (party.people.some(({ isVisitor }) => isVisitor)) {
      sheets.open('question', {
        question: t('stop.question'),
        detail: t('stop.detail'),
        verb: t('stop.verb'),
        onConfirm: () => setOpenIds(null),
      });
    } else {
      setOpenIds(null);
    }
  }

  function switchFolder(id) {
    const ids = xor(chosenIds, [id]);
    if (ids.length === 0) {
      toasts.show({ text: 'party:visitors.oneFolder' });
      return;
    }
    setPlannedIds(ids);
    if (openIds) {
      setOpenIds(ids);
    }
  }

  return (
    <>
      <SwitchRow
        title={t('letIn')}
        caption={t('explained')}
        value={Boolean(openIds)}
        onChange={isOn => (isOn ? setOpenIds(chosenIds) : stop())}
      />
      {(folders.length > 1 || chosenIds.length === 0) && (
        <FolderSwitches
          folders={folders}
          chosenIds={chosenIds}
          onSwitch={switchFolder}
        />
      )}
    </>
  );
}

export function VisitorSettings({ party }) {
  const { t } = useTranslation('party', { keyPrefix: 'visitors' });
  const { api } = useListener();
  const link = usePartyLink(party);
  const folders = useQuery({
    queryKey: ['party', 'folders'],
    queryFn: () => fetchOwnFolders(api),
    meta: { changesWith: ['library'] },
  });
  return (
    <Card style={styles.card}>
      <QueryResult query={folders} loading={<LoadingRows count={1} />}>
        {({ items }) =>
          items.length > 0 ? (
            <Switches party={party} folders={items} />
          ) : (
            <Text tone="secondary">{t('noFolders')}</Text>
          )
        }
      </QueryResult>
      {party.visitors && (
        <View style={styles.scan}>
          <QrCode text={link} label={t('qr')} size={132} />
          <Text variant="caption" tone="secondary" style={styles.words}>
            {t('scan')}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
  scan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    marginBottom: 6,
  },
  words: { flex: 1 },
});
