import { StyleSheet } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Row } from '../ui/Row';
import { KIND_ICONS, describeFile } from './kinds';

/** A file by name, on a tinted strip. Takes the props of Row. */
export function FileRow({ file, ...row }) {
  const backgroundColor = useColors().field;
  return (
    <Row
      icon={KIND_ICONS[file.kind]}
      title={file.name}
      detail={describeFile(file)}
      {...row}
      style={[styles.row, { backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, borderRadius: 8, paddingLeft: 12, paddingRight: 8, paddingVertical: 6 },
});
