import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { managesAccount } from '../../account/managesAccount.js';
import { NotOnThisDevice } from '../../components/members/NotOnThisDevice.jsx';
import { useHousehold } from '../../components/members/useHousehold.js';
import { Button } from '../../components/ui/Button.jsx';
import { RowCard } from '../../components/ui/Card.jsx';
import { LoadingRows } from '../../components/ui/Loading.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { Page } from '../../components/ui/Page.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { RowLink } from '../../components/ui/Row.jsx';
import { Section } from '../../components/ui/Section.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { useCopy } from '../../components/ui/useCopy.js';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { AppRow } from './AppRow.jsx';
import { SecretCard } from './SecretCard.jsx';
import { SignInCard } from './SignInCard.jsx';

function AppList({ apps, onAdd }) {
  const { t } = useTranslation('otherApps');
  const add = { icon: Plus, title: t('add'), onPress: onAdd };
  return apps.length === 0 ? (
    <Notice icon={KeyRound} title={t('empty')} caption={t('emptyHint')}>
      <Button compact {...add} />
    </Notice>
  ) : (
    <Section title={t('yours')} action={<RowLink {...add} />}>
      <RowCard>
        {apps.map(app => (
          <AppRow key={app.id} app={app} />
        ))}
      </RowCard>
    </Section>
  );
}

function OtherApps() {
  const { t } = useTranslation('otherApps');
  const { sheets } = useListener();
  const apps = useHousehold('apps');
  const copyButton = useCopy('otherApps');
  // A secret lives only here, and so is gone once the screen is left.
  const [made, setMade] = useState([]);
  const addApp = () =>
    sheets.open('appName', {
      onMade: app => setMade(shown => [app, ...shown]),
    });
  const isRemoved = app =>
    apps.isSuccess && !apps.data.some(({ id }) => id === app.id);

  return (
    <>
      <View style={styles.signIn}>
        <Text tone="secondary">{t('intro')}</Text>
        <SignInCard copyButton={copyButton} />
        {made
          .filter(app => !isRemoved(app))
          .map(app => (
            <SecretCard
              key={app.id}
              app={app}
              copyButton={copyButton}
              onDone={() => setMade(made.filter(other => other !== app))}
            />
          ))}
      </View>
      <QueryResult query={apps} loading={<LoadingRows count={2} />}>
        {all => <AppList apps={all} onAdd={addApp} />}
      </QueryResult>
    </>
  );
}

export default function OtherAppsScreen() {
  const { t } = useTranslation('otherApps');
  const session = useStore(useListener().session);
  return (
    <Page narrow refreshable title={t('link.title')}>
      {managesAccount(session) ? <OtherApps /> : <NotOnThisDevice />}
    </Page>
  );
}

const styles = StyleSheet.create({ signIn: { marginTop: -10, gap: 14 } });
