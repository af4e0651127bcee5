import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { RadioRow } from '../components/ui/RadioRow.jsx';
import { SheetTitle } from '../components/ui/SheetTitle.jsx';
import { GroupHeading } from '../components/ui/Text.jsx';

/** One choice among `options`, which are `{ value, title, caption }` and may stand under a `group`. */
export function ChoiceSheet({
  title,
  caption,
  options,
  value,
  onChoose,
  close,
}) {
  return (
    <>
      <SheetTitle title={title} caption={caption} />
      <View role="radiogroup" aria-label={title}>
        {options.map((option, at) => (
          <Fragment key={option.value}>
            {option.group !== options[at - 1]?.group && (
              <GroupHeading style={styles.group}>{option.group}</GroupHeading>
            )}
            <RadioRow
              title={option.title}
              caption={option.caption}
              isChosen={option.value === value}
              onPress={() => {
                close();
                onChoose(option.value);
              }}
            />
          </Fragment>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ group: { paddingTop: 14 } });
