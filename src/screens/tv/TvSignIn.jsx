import { useEffect, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TV_CODE_MINUTES } from '../../../protocol/devices.js';
import { isUnreachable } from '../../api/ApiError.js';
import { Wordmark } from '../../components/account/Wordmark.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { FrostedPanel } from '../../components/ui/FrostedPanel.jsx';
import { Blank, Loading } from '../../components/ui/Loading.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { Heading, Text } from '../../components/ui/Text.jsx';
import { WaveLines } from '../../components/ui/WaveLines.jsx';
import { byTvCode } from '../../devices/tvSignIn.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useServices } from '../../hooks/useServices.js';
import { gradient } from '../../theme/gradient.js';
import { RADIUS } from '../../theme/metrics.js';
import { BRAND } from '../../theme/palettes.js';
import { CodeCard } from './CodeCard.jsx';
import { SAFE_AREA } from './TvFrame.jsx';

const QR_SIZE = 132;
const RETRY_MS = { outage: 3000, refusal: 60_000 };

function Code() {
  const { t } = useTranslation('tv');
  const errorText = useErrorText();
  const { account, platform } = useServices();
  const [{ code, error }, setShown] = useState({});
  const [attempt, retry] = useReducer(count => count + 1, 0);
  const name = t('deviceName');
  useEffect(() => {
    const showing = new AbortController();
    const { signal } = showing;
    const onCode = fresh => setShown({ code: fresh });
    account
      .signIn(
        platform.ownServerUrl,
        byTvCode({ clock: platform.clock, name, onCode, signal }),
      )
      .catch(failure => signal.aborted || setShown({ error: failure }));
    return () => showing.abort();
  }, [account, platform, name, attempt]);
  // Nobody stands by a TV to try again.
  useEffect(() => {
    const waitMs = RETRY_MS[isUnreachable(error) ? 'outage' : 'refusal'];
    return error && platform.clock.after(waitMs, retry);
  }, [error, platform]);

  if (error) {
    return (
      <FrostedPanel>
        <Notice
          role="alert"
          title={t('signIn.failed')}
          caption={errorText(error)}
        >
          <Button compact title={t('common:retry')} onPress={retry} />
        </Notice>
      </FrostedPanel>
    );
  }
  return code ? (
    <CodeCard
      label={t('signIn.label')}
      code={code}
      link={`${platform.ownServerUrl}/link/${code}`}
      qrLabel={t('signIn.qr')}
      qrSize={QR_SIZE}
      caption={t('signIn.lifetime', { minutes: TV_CODE_MINUTES })}
    />
  ) : (
    <Loading>
      <Blank width="100%" height={QR_SIZE + 30} radius={RADIUS.card} />
    </Loading>
  );
}

export function TvSignIn() {
  const { t } = useTranslation('tv');
  return (
    <View style={styles.screen}>
      <WaveLines style={styles.mark} />
      <View style={styles.brand}>
        <Wordmark />
      </View>
      <View style={styles.steps}>
        <Heading level={2} variant="form" tone={BRAND.cream}>
          {t('signIn.title')}
        </Heading>
        <Text variant="row" tone={BRAND.cream} style={styles.how}>
          {t('signIn.steps')}
        </Text>
        <Code />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    ...SAFE_AREA,
    paddingBottom: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 48,
    ...gradient(BRAND.wave),
  },
  mark: { position: 'absolute', left: 0, right: 0, bottom: 30, height: 130 },
  brand: { flex: 1 },
  steps: { width: 440, gap: 8 },
  how: { marginBottom: 12 },
});
