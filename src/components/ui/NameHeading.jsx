import { useLayout } from '../../hooks/useLayout.js';
import { Heading } from './Text.jsx';

const LONG_NAME_CHARS = 36;
const LONG_WORD = /\S{15}/;

/** A page's title from someone's own words. A long one is set smaller, so that it breaks between words. */
export function NameHeading({ children: name }) {
  const { roomy } = useLayout();
  const isLong =
    name.length > LONG_NAME_CHARS || (!roomy && LONG_WORD.test(name));
  const usual = roomy ? 'display' : 'page';
  return <Heading variant={isLong ? 'headline' : usual}>{name}</Heading>;
}
