import { View } from 'react-native';
import { RadioRow } from '../components/ui/RadioRow.jsx';
import { SheetTitle } from '../components/ui/SheetTitle.jsx';

/** One choice among `options`, which are `{ value, title, caption }`. */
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
        {options.map(option => (
          <RadioRow
            key={option.value}
            title={option.title}
            caption={option.caption}
            isChosen={option.value === value}
            onPress={() => {
              close();
              onChoose(option.value);
            }}
          />
        ))}
      </View>
    </>
  );
}
