import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { formatRecent } from '../../utils/dates';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** A message outside its conversation, such as a search hit or a pin. Takes the props of Row. */
export function MessageRow({ message, ...row }) {
  const time = formatRecent(message.sentAt, useNow());
  return (
    <Row
      {...row}
      trailing={
        <View style={styles.corner}>
          <Text variant="small" tone="quiet">
            {time}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ corner: { alignSelf: 'flex-start', paddingTop: 3 } });
