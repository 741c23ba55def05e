import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { Hint } from '../ui/Hint';
import { Section } from '../ui/Section';

/** One of the admin page's lists. `name` is the key of its title, add button and empty hint. */
export function ListSection({ name, onAdd, children }) {
  const { t } = useTranslation();
  const key = `salon.admin.${name}`;
  return (
    <Section title={t(`${key}.title`)} action={{ label: t(`${key}.add`), onPress: onAdd }}>
      <Card flush>{children.length > 0 ? children : <Hint message={t(`${key}.empty`)} />}</Card>
    </Section>
  );
}
