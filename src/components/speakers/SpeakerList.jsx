import { useMutation, useQuery } from '@tanstack/react-query';
import unionBy from 'lodash/unionBy.js';
import Speaker from 'lucide-react-native/icons/speaker';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listSpeakers } from '../../devices/speakers/speakersApi.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useHasElapsed } from '../../hooks/useHasElapsed.js';
import { useListener } from '../../hooks/useServices.js';
import { RadioRow } from '../ui/RadioRow.jsx';
import { Row } from '../ui/Row.jsx';
import { Spinner } from '../ui/Spinner.jsx';
import { GroupHeading } from '../ui/Text.jsx';
import { useSpeaker } from './useSpeaker.js';

const ASK_EVERY_MS = 1000;
/** By now every speaker has had the time to answer. */
const SEARCH_MS = 5000;
const GONE_CODES = ['speaker_silent', 'not_found'];

function WhyNone({ data, isError }) {
  const { t } = useTranslation('speakers', { keyPrefix: 'list' });
  const hasSearched = useHasElapsed(SEARCH_MS);

  const reason =
    (isError && 'offline') ||
    (data?.searches === false && 'off') ||
    (hasSearched && 'none');
  return reason ? (
    <Row role="status" title={t(reason)} caption={t(`${reason}Caption`)} />
  ) : (
    <Row
      role="status"
      tone="secondary"
      title={t('searching')}
      trailing={<Spinner />}
    />
  );
}

export function SpeakerList({ onProblem }) {
  const { t } = useTranslation('speakers', { keyPrefix: 'list' });
  const { api, speakers, remote } = useListener();
  const errorText = useErrorText();
  const chosen = useSpeaker();
  const { data, dataUpdatedAt, errorUpdatedAt } = useQuery({
    queryKey: ['speakers'],
    queryFn: ({ signal }) => listSpeakers(api, { signal }),
    refetchInterval: ASK_EVERY_MS,
    gcTime: 0,
  });
  const move = useMutation({
    mutationFn: speakers.playOn,
    onSuccess: remote.playHere,
    onMutate: () => onProblem(null),
    onError: (error, { name }) =>
      onProblem(
        GONE_CODES.includes(error.code)
          ? t('silent', { name })
          : errorText(error),
      ),
  });
  // The query's own `isError` would blink, since each new attempt clears it.
  const isError = errorUpdatedAt > dataUpdatedAt;
  const listed = unionBy(
    isError ? [] : data?.items,
    chosen ? [chosen] : [],
    'id',
  );

  return (
    <>
      <GroupHeading level={3} style={styles.label}>
        {t('label')}
      </GroupHeading>
      {listed.map(speaker => {
        const isChosen = speaker.id === chosen?.id;
        return (
          <RadioRow
            key={speaker.id}
            icon={Speaker}
            title={speaker.name}
            caption={
              speaker.inUse && !isChosen
                ? t('inUse')
                : speaker.model || t('kind')
            }
            isChosen={isChosen}
            isBusy={move.isPending && move.variables.id === speaker.id}
            onPress={() => isChosen || move.isPending || move.mutate(speaker)}
          />
        );
      })}
      {listed.length === 0 && <WhyNone data={data} isError={isError} />}
    </>
  );
}

const styles = StyleSheet.create({ label: { marginTop: 14, marginBottom: 4 } });
