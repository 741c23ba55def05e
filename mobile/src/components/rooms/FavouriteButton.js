import { useTranslation } from 'react-i18next';
import { setFavourite } from '../../api/rooms';
import { useAction } from '../../hooks/useAction';
import { IconButton } from '../ui/IconButton';

export function FavouriteButton({ room: { id, name, favourite }, style }) {
  const { t } = useTranslation();
  const toggle = useAction((enabled, options) => setFavourite(id, enabled, options));
  return (
    <IconButton
      role="checkbox"
      aria-checked={favourite}
      icon={favourite ? 'star' : 'star-outline'}
      tone={favourite ? 'link' : 'quiet'}
      label={t('rooms.favourite', { name })}
      onPress={() => toggle.run(!favourite)}
      style={style}
    />
  );
}
