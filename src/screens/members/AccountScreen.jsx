import { useMutation } from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { fetchExport, signDeviceOut } from '../../account/householdApi.js';
import { DEVICE_ICONS } from '../../components/account/deviceIcons.js';
import { NotOnThisDevice } from '../../components/members/NotOnThisDevice.jsx';
import {
  useHousehold,
  useHouseholdChange,
} from '../../components/members/useHousehold.js';
import { RowGroup } from '../../components/ui/Card.jsx';
import { LoadingRows } from '../../components/ui/Loading.jsx';
import { Page } from '../../components/ui/Page.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { Row, RowLink } from '../../components/ui/Row.jsx';
import { useListener } from '../../hooks/useServices.js';

function DeviceRow({ device: { id, name, kind, lastUsedAt } }) {
  const { t } = useTranslation('members', { keyPrefix: 'account' });
  const { session, toasts } = useListener();
  const isThis = id === session.get().deviceId;
  const signOut = useHouseholdChange(signDeviceOut, {
    onSuccess: () => toasts.show({ text: 'members:account.signedOut' }),
    onError: toasts.showFailure,
  });
  return (
    <Row
      icon={DEVICE_ICONS[kind]}
      title={name}
      caption={
        isThis ? t('thisDevice') : t('lastUsed', { date: new Date(lastUsedAt) })
      }
      action={
        !isThis && (
          <RowLink
            title={t('signOut')}
            label={t('signOutNamed', { name })}
            busy={signOut.isPending}
            onPress={() => signOut.mutate(id)}
          />
        )
      }
    />
  );
}

export default function AccountScreen() {
  const { t } = useTranslation('members', { keyPrefix: 'account' });
  const { api, outbox, platform, sheets, toasts } = useListener();
  const devices = useHousehold('devices');
  const exporting = useMutation({
    async mutationFn() {
      await outbox.flush();
      const text = await fetchExport(api);
      await platform.sharing.saveFile({
        name: 'woodnote-export.json',
        type: 'application/json',
        text,
      });
    },
    onError: toasts.showFailure,
  });

  if (devices.error?.status === 403) {
    return (
      <Page narrow title={t('title')}>
        <NotOnThisDevice />
      </Page>
    );
  }
  return (
    <Page narrow refreshable title={t('title')}>
      <RowGroup label={t('security')}>
        <Row
          chevron
          icon={KeyRound}
          title={t('changePassword')}
          caption={t('changeHint')}
          onPress={() => sheets.open('changePassword')}
        />
        <Row
          icon={FileDown}
          title={t('export')}
          caption={t('exportHint')}
          disabled={exporting.isPending}
          onPress={() => exporting.mutate()}
        />
      </RowGroup>
      <RowGroup label={t('devices')}>
        <QueryResult query={devices} loading={<LoadingRows count={2} />}>
          {all =>
            all.map(device => <DeviceRow key={device.id} device={device} />)
          }
        </QueryResult>
      </RowGroup>
    </Page>
  );
}
