import { ScrollView, StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Text } from '../ui/Text';

// Shades between these two leave neither dark nor light figures readable, so none is drawn.
const PALE_UNTIL = 0.55;
const SOLID_FROM = 0.6;

function Cell({ share }) {
  const colors = useColors();
  const isSolid = share >= SOLID_FROM;
  const opacity = isSolid ? 1 : (share / SOLID_FROM) * PALE_UNTIL;
  return (
    <View role="cell" style={[styles.cell, { backgroundColor: colors.tile }]}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.primary, opacity }]} />
      <Text variant="tiny" tone={isSolid ? 'onPrimary' : 'text'} center>
        {Math.round(share * 100)}
      </Text>
    </View>
  );
}

/**
 * A table of shares from 0 to 1, each written as a percentage and shaded to match.
 * `rows` are `{ key, label, values }`, with one value for each of `columns`.
 */
export function HeatMap({ label, corner, columns, rows }) {
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.growing}>
      <View role="table" aria-label={label} style={styles.table}>
        <View role="row" style={styles.row}>
          <Text role="columnheader" variant="tiny" tone="quiet" style={styles.label}>
            {corner}
          </Text>
          {columns.map((column) => (
            <View key={column} role="columnheader" style={styles.cell}>
              <Text variant="tiny" weight="bold" tone="quiet" center>
                {column}
              </Text>
            </View>
          ))}
        </View>
        {rows.map((row) => (
          <View key={row.key} role="row" style={styles.row}>
            <Text role="rowheader" variant="small" numberOfLines={2} style={styles.label}>
              {row.label}
            </Text>
            {row.values.map((share, index) => (
              <Cell key={columns[index]} share={share} />
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  table: { flexGrow: 1, gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  label: { width: 76 },
  cell: {
    flex: 1,
    minWidth: 22,
    minHeight: 30,
    justifyContent: 'center',
    borderRadius: 3,
    overflow: 'hidden',
  },
});
