import Languages from 'lucide-react-native/icons/languages';
import { RowGroup } from '../../components/ui/Card.jsx';
import { Row } from '../../components/ui/Row.jsx';
import { useLanguageChoice } from '../../hooks/useLanguageChoice.js';

export function LanguageSetting() {
  const { label, title, offerChoice } = useLanguageChoice();
  return (
    <RowGroup label={label}>
      <Row chevron icon={Languages} title={title} onPress={offerChoice} />
    </RowGroup>
  );
}
