import { useMutation } from '@tanstack/react-query';
import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PartyTrackRow } from '../../../components/party/PartyTrackRow.jsx';
import { useCredit, useParty } from '../../../components/party/useParty.js';
import { Button } from '../../../components/ui/Button.jsx';
import { IconButton } from '../../../components/ui/IconButton.jsx';
import { toggleState } from '../../../components/ui/toggleState.js';
import { useListener } from '../../../hooks/useServices.js';
import { joinFacts } from '../../../i18n/joinFacts.js';

/** Shows a press at once. Presses reach the server in their order. */
function VoteButton({ entry }) {
  const { t } = useTranslation('party');
  const { party, toasts } = useListener();
  const isCounted = useParty(now => Boolean(now?.votedFor.includes(entry.id)));
  const voting = useMutation({
    mutationFn: isFor => party.vote(entry, isFor),
    scope: { id: `vote ${entry.id}` },
    onError: toasts.showFailure,
  });
  const isFor = voting.isPending ? voting.variables : isCounted;
  const count = entry.votes + Number(isFor) - Number(isCounted);
  return (
    <Button
      compact
      kind={isFor ? 'chosen' : 'quiet'}
      icon={ArrowBigUp}
      iconFilled={isFor}
      title={count > 0 && t('votes', { count })}
      label={t('voteFor', { title: entry.track.title, count })}
      disabled={entry.isGone}
      onPress={() => voting.mutate(!isFor)}
      style={styles.vote}
      {...toggleState(isFor)}
    />
  );
}

export function WaitingTrack({ entry, isHost }) {
  const { t } = useTranslation('party');
  const { party, user } = useListener();
  const credit = useCredit();
  const { track, addedBy, isGone } = entry;
  return (
    <PartyTrackRow
      track={track}
      coverSize={52}
      tone={isGone ? 'tertiary' : undefined}
      caption={isGone ? t('gone') : joinFacts(credit(entry), track.artistName)}
      action={
        <>
          {!isGone && (isHost || addedBy.id === user.id) && (
            <IconButton
              icon={X}
              iconSize={18}
              tone="secondary"
              label={t('remove', { title: track.title })}
              onPress={() => party.remove(entry)}
            />
          )}
          <VoteButton key={entry.id} entry={entry} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  vote: { minWidth: 62, paddingHorizontal: 8, gap: 5 },
});
