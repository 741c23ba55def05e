import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { fromBrowserFile, prepareEach } from '../../device/localFiles';
import { useDroppedFiles } from '../../device/useDroppedFiles';
import { usePicking } from '../../hooks/usePicking';
import { OnScreenContext } from '../../hooks/useQuery';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { SendSheet } from './SendSheet';
import { SourceSheet } from './SourceSheet';
import { SOURCES } from './sources';

const FILES_AT_ONCE = 10;

function DropHint() {
  const { t } = useTranslation();
  const backgroundColor = useColors().overPhoto;
  return (
    <Portal>
      <View style={[styles.dropHint, { backgroundColor }]}>
        <Icon name="tray-arrow-up" size={48} tone="paper" />
        <Text variant="header" tone="paper">
          {t('media.attach.drop')}
        </Text>
      </View>
    </Portal>
  );
}

/** The paperclip and all that follows it. `onSend` is given a list of `{ file, caption }`. */
export function AttachButton({ onSend }) {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const [items, setItems] = useState([]);
  const picking = usePicking((files) => {
    setChoosing(false);
    setItems((earlier) => [...earlier, ...files.map((file) => ({ file, caption: '' }))]);
  });
  const isHovering = useDroppedFiles(
    (dropped) =>
      picking.pick((onChosen) => {
        onChosen();
        return prepareEach(dropped, fromBrowserFile, FILES_AT_ONCE);
      }),
    useContext(OnScreenContext),
  );

  function choose() {
    Keyboard.dismiss();
    setChoosing(true);
  }

  function send() {
    setItems([]);
    onSend(items.map(({ file, caption }) => ({ file, caption: caption.trim() })));
  }

  return (
    <>
      <IconButton icon="paperclip" tone="quiet" label={t('media.attach.action')} onPress={choose} />
      {items.length > 0 ? <SendSheet items={items} onChange={setItems} onSend={send} /> : null}
      {isChoosing || picking.isPreparing || picking.problem ? (
        <SourceSheet
          title={t('media.attach.action')}
          sources={Object.keys(SOURCES)}
          limit={FILES_AT_ONCE}
          picking={picking}
          onClose={() => setChoosing(false)}
        />
      ) : null}
      {isHovering ? <DropHint /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  dropHint: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    pointerEvents: 'none',
  },
});
