import { StyleSheet } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Still } from './Still';
import { KIND_ICONS, isVisual, openingLabel } from './kinds';

/** A square for one sent or local file. */
export function MediaTile({ media, size = 96, isPrivate, style, ...tap }) {
  const backgroundColor = useColors().field;
  return (
    <Tap
      filled
      label={openingLabel(media)}
      {...tap}
      style={[styles.tile, { width: size, height: size, backgroundColor }, style]}
    >
      {isVisual(media) ? (
        <Still of={media} isPrivate={isPrivate} />
      ) : (
        <Icon name={KIND_ICONS[media.kind]} size={28} tone="link" />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: 8, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
