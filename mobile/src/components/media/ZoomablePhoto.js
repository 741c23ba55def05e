import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom, fitContainer } from 'react-native-zoom-toolkit';
import { mediaPath } from '../../api/media';
import { MediaImage } from './MediaImage';
import { ServerPicture } from './ServerPicture';
import { ViewerButton } from './ViewerButton';

const MAX_SCALE = 6;
const BUTTON_SCALE = 2.5;

/** Pinch, double-tap or use the button. The thumbnail stands in until the full photo arrives. */
export function ZoomablePhoto({ media, label, isPrivate, onSwipe }) {
  const { t } = useTranslation();
  const zoom = useRef(null);
  const [room, setRoom] = useState(null);
  const [isZoomed, setZoomed] = useState(false);

  function toggleZoom() {
    if (isZoomed) zoom.current.reset();
    else zoom.current.zoom(BUTTON_SCALE);
    setZoomed(!isZoomed);
  }

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {room ? (
        <ResumableZoom
          ref={zoom}
          extendGestures
          maxScale={MAX_SCALE}
          onSwipe={onSwipe}
          onGestureEnd={() => setZoomed(zoom.current?.getState().scale > 1)}
        >
          <View style={fitContainer(media.width / media.height, room)}>
            <MediaImage mediaKey={media.mediaKey} isPrivate={isPrivate} style={styles.room} />
            <ServerPicture path={mediaPath(media.mediaKey)} label={label} isPrivate={isPrivate} />
          </View>
        </ResumableZoom>
      ) : null}
      <ViewerButton
        icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={t(isZoomed ? 'media.viewer.zoomOut' : 'media.viewer.zoomIn')}
        onPress={toggleZoom}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, overflow: 'hidden' },
  button: { position: 'absolute', right: 8, bottom: 8 },
});
