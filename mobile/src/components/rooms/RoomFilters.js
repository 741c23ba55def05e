import { EQUIPMENT } from '@companion/rules/rooms/limits';
import { useTranslation } from 'react-i18next';
import { Chips } from '../ui/Chips';
import { equipmentOption, floorInWords } from './words';

const FAVOURITES = 'favourites';
const FLOOR = 'floor:';

/** The chosen chips, as `matchesFilters` takes them. */
export function toFilters(chosen) {
  return {
    onlyFavourites: chosen.includes(FAVOURITES),
    floors: chosen.filter((key) => key.startsWith(FLOOR)).map((key) => key.slice(FLOOR.length)),
    equipment: chosen.filter((key) => EQUIPMENT.includes(key)),
  };
}

/** Offers only the floors and equipment that the office has. */
export function RoomFilters({ rooms, chosen, onChange, style }) {
  const { t } = useTranslation();
  const floors = [...new Set(rooms.map(({ floor }) => floor))].sort((a, b) =>
    a.localeCompare(b, 'en', { numeric: true }),
  );
  const fitted = EQUIPMENT.filter((item) => rooms.some((room) => room.equipment.includes(item)));
  const options = [
    { value: FAVOURITES, label: t('rooms.favourites'), icon: 'star-outline' },
    ...floors.map((floor) => ({ value: FLOOR + floor, label: floorInWords(floor) })),
    ...fitted.map(equipmentOption),
  ];
  return (
    <Chips
      scroll
      label={t('rooms.filters')}
      options={options}
      value={chosen}
      onChange={onChange}
      style={style}
    />
  );
}
