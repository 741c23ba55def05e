import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePicking } from '../../hooks/usePicking';
import { useUploads } from '../../hooks/useUploads';
import { FileRow } from '../media/FileRow';
import { SourceSheet } from '../media/SourceSheet';
import { describeUpload } from '../media/kinds';
import { SOURCES } from '../media/sources';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';

function UploadRow({ upload, onRetry, onCancel }) {
  const { t } = useTranslation();
  const { file, error } = upload;
  const canRetry = error && !error.isRefusal;
  return (
    <FileRow
      file={file}
      role={error ? 'alert' : undefined}
      tone={error ? 'error' : 'text'}
      detail={error?.message ?? describeUpload(upload)}
      trailing={
        <View style={styles.actions}>
          {canRetry ? (
            <IconButton icon="refresh" label={t('actions.retry')} onPress={onRetry} />
          ) : null}
          <IconButton icon="close" label={t('media.upload.cancel')} onPress={onCancel} />
        </View>
      }
    />
  );
}

/** The button that adds up to `room` files to a field, under their uploads; `children` sit by it. */
export function FileAdder({ form, label, sources, types, room, onUploaded, children }) {
  const [isChoosing, setChoosing] = useState(false);
  const { uploads, start, cancel } = useUploads(form, onUploaded);
  const picking = usePicking((files) => {
    setChoosing(false);
    for (const file of files) start({ file });
  });
  const limit = room - uploads.length;

  function add() {
    if (sources.length > 1) setChoosing(true);
    else picking.pick((onChosen) => SOURCES[sources[0]].pick({ limit, types, onChosen }));
  }

  return (
    <>
      {uploads.map((upload) => (
        <UploadRow
          key={upload.id}
          upload={upload}
          onRetry={() => start(upload)}
          onCancel={() => cancel(upload.id)}
        />
      ))}
      {limit > 0 ? (
        <View style={styles.buttons}>
          <Button kind="outlined" icon={SOURCES[sources[0]].icon} label={label} onPress={add} />
          {children}
        </View>
      ) : null}
      {isChoosing ? (
        <SourceSheet
          title={label}
          sources={sources}
          limit={limit}
          types={types}
          picking={picking}
          onClose={() => setChoosing(false)}
        />
      ) : (
        <Notice tone="error" message={picking.problem?.message} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
