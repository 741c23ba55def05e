import { useTranslation } from 'react-i18next';
import { useQuery } from '../../hooks/useQuery';
import { menuQuery } from '../../stores/pantry';
import { Loaded } from '../ui/Loaded';
import { Section } from '../ui/Section';
import { byCategory } from './categories';

/** The menu by category; `children(items)` draws one category. */
export function MenuSections({ children }) {
  const { t } = useTranslation();
  return (
    <Loaded
      query={useQuery(menuQuery)}
      hint={{ icon: 'coffee-outline', message: t('pantry.noMenu') }}
    >
      {(menu) =>
        byCategory(menu.items).map(({ id, items }) => (
          <Section key={id} title={t(`pantry.categories.${id}`)}>
            {children(items)}
          </Section>
        ))
      }
    </Loaded>
  );
}
