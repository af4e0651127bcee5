import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button } from '../../../components/ui/Button.jsx';
import { PillGroup } from '../../../components/ui/PillGroup.jsx';
import { Text } from '../../../components/ui/Text.jsx';
import { useLayout } from '../../../hooks/useLayout.js';
import { useListener } from '../../../hooks/useServices.js';
import { RADIUS } from '../../../theme/metrics.js';
import { themedStyles } from '../../../theme/theme.js';

function OpenInBrowser() {
  const { t } = useTranslation('imports');
  const { server, toasts } = useListener();
  const open = () =>
    Linking.openURL(`${server.get().url}/settings/bring-your-history`).catch(
      toasts.showFailure,
    );
  return (
    <>
      <Text variant="caption">{t('files.inBrowser')}</Text>
      <Button
        compact
        icon={ExternalLink}
        title={t('files.openBrowser')}
        onPress={open}
      />
    </>
  );
}

function DropZone({ upload }) {
  const styles = useStyles();
  const { t } = useTranslation('imports');
  const choose = (
    <Button compact title={t('files.choose')} onPress={upload.choose} />
  );
  return useLayout().wide ? (
    <View style={[styles.zone, upload.isHovering && styles.hovered]}>
      <Text variant="caption">{t('files.drop')}</Text>
      {choose}
    </View>
  ) : (
    choose
  );
}

/** A file's kind is told from its content, so the sources that are files differ only in their words. */
export function FileSource({
  source: { name, as = 'playlists' },
  upload,
  onChoose,
}) {
  const { t } = useTranslation('imports');
  return (
    <>
      <Text variant="caption" tone="secondary">
        {t(`sources.${name}.hint`)}
      </Text>
      {name === 'playlists' && (
        <PillGroup
          fill
          hideLabel
          label={t('files.as.label')}
          options={['playlists', 'likes'].map(value => ({
            value,
            title: t(`files.as.${value}`),
          }))}
          value={as}
          onChange={value => onChoose({ name, as: value })}
        />
      )}
      {upload.choose ? <DropZone upload={upload} /> : <OpenInBrowser />}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  zone: {
    padding: 16,
    alignItems: 'center',
    gap: 10,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  hovered: { borderColor: colors.accent, backgroundColor: colors.tinted },
}));
