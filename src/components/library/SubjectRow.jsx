import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { SelectionMark } from '../selection/SelectionMark.jsx';
import { useSelectable } from '../selection/useSelectable.js';
import { Cover } from '../ui/Cover.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { Blank } from '../ui/Loading.jsx';
import { Row } from '../ui/Row.jsx';
import { describeSubject } from './facts.js';
import { usePageLink } from './libraryActions.js';

const COVER_SIZE = 48;
const COMPACT_COVER_SIZE = 36;

/** Opens the actions for a subject. */
export function ActionsButton({ subject, onPress, style }) {
  const { t } = useTranslation('library');
  const { sheets } = useServices();
  return (
    <IconButton
      icon={Ellipsis}
      iconSize={20}
      tone="secondary"
      label={t('actionsFor', { title: describeSubject(t, subject).title })}
      onPress={onPress ?? (() => sheets.open('actions', subject))}
      style={style}
    />
  );
}

/** A track, album or artist in a list, with `lead` before its caption. With its `index` in a SelectableList it can be selected. */
export function SubjectRow({ subject, lead, index, leading, ...row }) {
  const { t } = useTranslation();
  const { sheets } = useServices();
  const { title, caption, cover } = describeSubject(t, subject);
  const { press, isSelecting, isSelected, openMenu } = useSelectable(
    subject.track ?? subject.album,
    index,
    { onLongPress: () => sheets.open('actions', subject), ...row },
  );
  return (
    <Row
      lines={1}
      title={title}
      caption={lead ? joinFacts(lead, caption) : caption}
      isTinted={isSelected}
      leading={
        <>
          {isSelecting && <SelectionMark isSelected={isSelected} />}
          {leading ?? (
            <Cover
              {...cover}
              size={row.compact ? COMPACT_COVER_SIZE : COVER_SIZE}
            />
          )}
        </>
      }
      action={
        !isSelecting && (
          <ActionsButton
            subject={subject}
            onPress={openMenu}
            style={styles.atEdge}
          />
        )
      }
      {...press}
    />
  );
}

/** A row for an `album` or an `artist`, which leads to its page. */
export const PageRow = memo(function PageRow({
  album,
  artist,
  lead,
  index,
  onOpen,
}) {
  const subject = album ? { album } : { artist };
  const link = usePageLink(subject);
  function open(event) {
    onOpen?.();
    link.onPress(event);
  }
  return (
    <SubjectRow
      subject={subject}
      lead={lead}
      index={index}
      {...link}
      onPress={open}
    />
  );
});

/** As high as a SubjectRow at any text size, so that a list keeps its place when rows arrive. */
export function BlankRow(row) {
  return (
    <Row
      aria-hidden
      title={<Blank width={170} height={11} />}
      caption={<Blank width={110} height={9} />}
      leading={<Blank width={COVER_SIZE} height={COVER_SIZE} />}
      {...row}
    />
  );
}

const styles = StyleSheet.create({ atEdge: { marginRight: -12 } });
