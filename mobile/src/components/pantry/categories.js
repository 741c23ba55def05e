import { CATEGORIES } from '@companion/rules/pantry/orders';

export const CATEGORY_ICONS = {
  tea: 'tea-outline',
  coffee: 'coffee-outline',
  juice: 'cup-water',
  snack: 'cookie-outline',
};

/** The menu's sections that have items, as `{ id, items }`. */
export function byCategory(items = []) {
  const sections = CATEGORIES.map((id) => ({
    id,
    items: items.filter(({ category }) => category === id),
  }));
  return sections.filter((section) => section.items.length > 0);
}
