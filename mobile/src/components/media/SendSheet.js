import { MAX_TEXT_LENGTH } from '@companion/rules/chat/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { confirmDiscard } from '../../stores/overlays';
import { useColors } from '../../theme/useColors';
import { Input } from '../form/Input';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { FileRow } from './FileRow';
import { MediaTile } from './MediaTile';
import { Still } from './Still';
import { ViewerButton } from './ViewerButton';
import { isVisual } from './kinds';

function Preview({ file, onRemove }) {
  const { t } = useTranslation();
  const backgroundColor = useColors().field;
  const height = useWindowDimensions().height * 0.36;
  const remove = {
    icon: 'delete-outline',
    label: t('media.field.remove', { name: file.name }),
    onPress: onRemove,
  };
  if (!isVisual(file)) return <FileRow file={file} trailing={<IconButton {...remove} />} />;
  return (
    <View style={[styles.preview, { height, backgroundColor }]}>
      <Still of={file} contentFit="contain" />
      <ViewerButton {...remove} style={styles.remove} />
    </View>
  );
}

/** The files about to be sent, as `{ file, caption }`, each to be looked over and captioned. */
export function SendSheet({ items, onChange, onSend }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [chosenIndex, setChosenIndex] = useState(0);
  const current = items[chosenIndex] ?? items.at(-1);

  async function close() {
    const hasTyped = items.some(({ caption }) => caption.trim());
    if (!hasTyped || (await confirmDiscard())) onChange([]);
  }

  const footer = (
    <>
      <Input
        label={t('media.attach.caption')}
        value={current.caption}
        maxLength={MAX_TEXT_LENGTH}
        onSubmitEditing={items.length === 1 ? onSend : undefined}
        onChangeText={(caption) =>
          onChange(items.map((item) => (item === current ? { ...item, caption } : item)))
        }
      />
      <Button icon="send" label={t('media.attach.send')} onPress={onSend} />
    </>
  );

  return (
    <Sheet title={t('media.attach.title', { count: items.length })} footer={footer} onClose={close}>
      <Preview
        file={current.file}
        onRemove={() => onChange(items.filter((item) => item !== current))}
      />
      {items.length > 1 ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.strip}
        >
          {items.map((item, index) => (
            <MediaTile
              key={item.file.uri}
              media={item.file}
              size={64}
              label={t('media.attach.show', { name: item.file.name })}
              aria-current={item === current}
              onPress={() => setChosenIndex(index)}
              style={item === current && [styles.chosen, { borderColor: colors.link }]}
            />
          ))}
        </ScrollView>
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: 8, overflow: 'hidden' },
  remove: { position: 'absolute', top: 8, right: 8 },
  strip: { gap: 8 },
  chosen: { borderWidth: 3 },
});
