import { useLayout } from '../../hooks/useLayout.js';
import { Heading } from './Text.jsx';

const LONG_NAME_CHARS = 36;
const SHORT_NAME_CHARS = 22;
const LONG_WORD = /\S{15}/;

/** A page's title from someone's own words. A long one is set smaller, so that it breaks between words, and a short one can be `large`. */
export function NameHeading({ large, children: name }) {
  const { roomy } = useLayout();
  const isLong =
    name.length > LONG_NAME_CHARS || (!roomy && LONG_WORD.test(name));
  const largest = large && name.length <= SHORT_NAME_CHARS ? 'hero' : 'display';
  const usual = roomy ? largest : 'page';
  return <Heading variant={isLong ? 'headline' : usual}>{name}</Heading>;
}
