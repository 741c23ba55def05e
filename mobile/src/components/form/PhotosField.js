import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MediaImage } from '../media/MediaImage';
import { ViewerButton } from '../media/ViewerButton';
import { Field } from './Field';
import { FileAdder } from './FileAdder';

function Photo({ mediaKey, number, onRemove }) {
  const { t } = useTranslation();
  const name = t('media.field.numberedPhoto', { number });
  return (
    <View>
      <MediaImage mediaKey={mediaKey} label={name} isPrivate style={styles.photo} />
      <ViewerButton
        icon="close"
        label={t('media.field.remove', { name })}
        onPress={onRemove}
        style={styles.remove}
      />
    </View>
  );
}

/** The form's value is a list of up to `max` media keys. */
export function PhotosField({ form, name, label, note, max }) {
  const { t } = useTranslation();
  return (
    <Field form={form} name={name} heading={label} note={note}>
      {({ value: keys, onChange }) => (
        <View style={styles.parts}>
          {keys.length > 0 ? (
            <View style={styles.photos}>
              {keys.map((key, index) => (
                <Photo
                  key={key}
                  mediaKey={key}
                  number={index + 1}
                  onRemove={() => onChange(keys.filter((other) => other !== key))}
                />
              ))}
            </View>
          ) : null}
          <FileAdder
            form={form}
            label={t('media.field.addPhoto')}
            sources={['camera', 'gallery']}
            room={max - keys.length}
            onUploaded={({ mediaKey }) => onChange([...form.getValues(name), mediaKey])}
          />
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  parts: { gap: 8 },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  photo: { width: 140, height: 140, borderRadius: 8 },
  remove: { position: 'absolute', top: 4, right: 4 },
});
