import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Hint } from './Hint';

const SKELETON_WIDTHS = ['70%', '50%', '62%'];

function Skeleton() {
  const { t } = useTranslation();
  const fill = { backgroundColor: useColors().border };
  return (
    <View role="progressbar" aria-label={t('states.loading')} style={styles.skeleton}>
      {SKELETON_WIDTHS.map((width) => (
        <View key={width} style={styles.lines}>
          <View style={[styles.line, fill, { width }]} />
          <View style={[styles.line, fill]} />
        </View>
      ))}
    </View>
  );
}

/**
 * The four states of a `useQuery` result: a skeleton, an error with Retry, the `hint` (the props
 * of Hint) for a list with no items, or `children(data)`.
 */
export function Loaded({ query: { data, error, refetch }, hint, children }) {
  const { t } = useTranslation();
  if (data) return hint && data.items?.length === 0 ? <Hint {...hint} /> : children(data);
  if (!error) return <Skeleton />;
  return (
    <Hint
      role="alert"
      icon={error.isRefusal ? 'alert-circle-outline' : 'cloud-off-outline'}
      message={error.message}
      action={{ label: t('actions.retry'), onPress: refetch }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: 16, gap: 24 },
  lines: { gap: 8 },
  line: { height: 14, borderRadius: 7 },
});
