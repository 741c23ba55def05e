import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MediaImage } from '../media/MediaImage';
import { Button } from '../ui/Button';
import { Field } from './Field';
import { FileAdder } from './FileAdder';

/** The form's value is a media key, or null. `round` previews it as an avatar. */
export function PhotoField({ form, name, label, note, round }) {
  const { t } = useTranslation();
  return (
    <Field form={form} name={name} heading={label} note={note}>
      {({ value, onChange }) => (
        <View style={styles.parts}>
          {value ? (
            <MediaImage mediaKey={value} label={label} style={round ? styles.round : styles.wide} />
          ) : null}
          <FileAdder
            form={form}
            label={t(value ? 'media.field.changePhoto' : 'media.field.addPhoto')}
            sources={['camera', 'gallery']}
            room={1}
            onUploaded={({ mediaKey }) => onChange(mediaKey)}
          >
            {value ? (
              <Button
                kind="text"
                destructive
                label={t('media.field.removePhoto')}
                onPress={() => onChange(null)}
              />
            ) : null}
          </FileAdder>
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  parts: { gap: 8 },
  round: { width: 96, height: 96, borderRadius: 48 },
  wide: { width: '100%', maxWidth: 420, aspectRatio: 16 / 9, borderRadius: 8 },
});
