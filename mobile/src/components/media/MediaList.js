import { StyleSheet, View } from 'react-native';
import { viewMedia } from '../../stores/media';
import { Icon } from '../ui/Icon';
import { FileRow } from './FileRow';
import { MediaTile } from './MediaTile';
import { Spinner } from './Spinner';
import { isVisual, openingLabel } from './kinds';
import { useSaving } from './useSaving';

function SavableRow({ media }) {
  const { save, isSaving } = useSaving(media);
  const trailing = isSaving ? <Spinner /> : <Icon name="tray-arrow-down" />;
  return <FileRow file={media} label={openingLabel(media)} trailing={trailing} onPress={save} />;
}

/** A record's files, to look at or save. They may be receipts, so they stay off the disk. */
export function MediaList({ items }) {
  const pictures = items.filter(isVisual).map((media) => ({ media }));
  const others = items.filter((media) => !isVisual(media));
  return (
    <View style={styles.list}>
      {pictures.length > 0 ? (
        <View style={styles.tiles}>
          {pictures.map(({ media }, index) => (
            <MediaTile
              key={index}
              media={media}
              isPrivate
              onPress={() => viewMedia(pictures, index, { isPrivate: true })}
            />
          ))}
        </View>
      ) : null}
      {others.map((media, index) => (
        <SavableRow key={index} media={media} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
