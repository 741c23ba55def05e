import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FileRow } from '../media/FileRow';
import { IconButton } from '../ui/IconButton';
import { Field } from './Field';
import { FileAdder } from './FileAdder';

function Document({ media, onRemove }) {
  const { t } = useTranslation();
  const file = media ?? { kind: 'document', name: t('media.kinds.document') };
  const label = t('media.field.remove', { name: file.name });
  return (
    <FileRow file={file} trailing={<IconButton icon="close" label={label} onPress={onRemove} />} />
  );
}

/**
 * The form's value is a list of up to `max` media keys; with `single`, one key or null.
 * `known` describes the files that it starts with, and `withPhotos` also takes photos of papers.
 */
export function DocumentsField({ form, name, label, note, max, single, known = [], ...accepted }) {
  const { t } = useTranslation();
  const [uploaded, setUploaded] = useState([]);
  const describe = (key) => [...known, ...uploaded].find(({ mediaKey }) => mediaKey === key);

  return (
    <Field form={form} name={name} heading={label} note={note}>
      {({ value, onChange }) => {
        const keys = [value].flat().filter(Boolean);
        const isReplacing = single && keys.length > 0;
        return (
          <View style={styles.parts}>
            {keys.map((key) => (
              <Document
                key={key}
                media={describe(key)}
                onRemove={() => onChange(single ? null : keys.filter((other) => other !== key))}
              />
            ))}
            <FileAdder
              form={form}
              label={t(isReplacing ? 'media.field.replaceDocument' : 'media.field.addDocument')}
              sources={accepted.withPhotos ? ['document', 'camera', 'gallery'] : ['document']}
              types={accepted.types}
              room={single ? 1 : max - keys.length}
              onUploaded={(media) => {
                setUploaded((earlier) => [...earlier, media]);
                onChange(single ? media.mediaKey : [...form.getValues(name), media.mediaKey]);
              }}
            />
          </View>
        );
      }}
    </Field>
  );
}

const styles = StyleSheet.create({ parts: { gap: 8 } });
