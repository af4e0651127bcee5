import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/ui/Button.jsx';
import { Card } from '../components/ui/Card.jsx';
import { Icon } from '../components/ui/Icon.jsx';
import { SheetTitle } from '../components/ui/SheetTitle.jsx';
import { Slider } from '../components/ui/Slider.jsx';
import { Text } from '../components/ui/Text.jsx';
import { useNow } from '../hooks/useNow.js';
import { useListener } from '../hooks/useServices.js';
import { useStore } from '../hooks/useStore.js';
import { clockTime } from '../i18n/durations.js';
import { SLEEP_MINUTES } from '../playback/sleepTimer.js';

const USUAL_MINUTES = [5, 15, 30, 45, 60, 120];
const MINUTE_STEP = 5;

function Countdown({ endsAt }) {
  const { t } = useTranslation('player');
  return t('sleep.pausesIn', { time: clockTime(endsAt - useNow(1000)) });
}

export function SleepTimerSheet({ close }) {
  const { t } = useTranslation('player');
  const { player, toasts } = useListener();
  const timer = useStore(player.sleep.state);
  const [otherMinutes, setOtherMinutes] = useState(20);
  const lengthOf = minutes => t('length.minutes', { minutes });

  const choice = (action, text, values) => () => {
    action();
    close();
    toasts.show({ text: `player:sleep.${text}`, values });
  };
  const start = minutes =>
    choice(() => player.sleep.start(minutes), 'pausesIn', {
      time: lengthOf(minutes),
    });

  return (
    <>
      <SheetTitle title={t('sleep.title')} caption={t('sleep.caption')} />
      {timer && (
        <Card tinted style={styles.running}>
          <Icon glyph={Moon} size={19} tone="accent" />
          <Text variant="row" style={styles.remaining}>
            {timer.endOfTrack ? (
              t('sleep.pausesWithTrack')
            ) : (
              <Countdown endsAt={timer.endsAt} />
            )}
          </Text>
          <Button
            compact
            kind="link"
            title={t('sleep.cancel')}
            onPress={choice(player.sleep.cancel, 'cancelled')}
          />
        </Card>
      )}
      <View style={styles.choices}>
        {USUAL_MINUTES.map(minutes => (
          <Button
            key={minutes}
            compact
            kind="quiet"
            title={lengthOf(minutes)}
            onPress={start(minutes)}
            style={styles.choice}
          />
        ))}
        <Button
          compact
          kind="quiet"
          title={t('sleep.endOfTrack')}
          onPress={choice(player.sleep.startForTrack, 'pausesWithTrack')}
          style={styles.choice}
        />
      </View>
      <View style={styles.other}>
        <View style={styles.otherWords}>
          <Text variant="label" tone="secondary">
            {t('sleep.other')}
          </Text>
          <Text variant="row">{lengthOf(otherMinutes)}</Text>
        </View>
        <Slider
          label={t('sleep.other')}
          value={otherMinutes}
          valueText={lengthOf(otherMinutes)}
          step={MINUTE_STEP}
          onChange={setOtherMinutes}
          {...SLEEP_MINUTES}
        />
        <Button title={t('sleep.start')} onPress={start(otherMinutes)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  running: {
    paddingVertical: 6,
    paddingRight: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  remaining: { flex: 1, fontVariant: ['tabular-nums'] },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  choice: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: 4 },
  other: { gap: 4 },
  otherWords: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
