import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** A page outside the drawer: the logo and name over one card. */
export function Standalone({ children }) {
  const { t } = useTranslation();
  return (
    <ScrollView style={{ backgroundColor: useColors().page }} contentContainerStyle={styles.page}>
      <View style={styles.brand}>
        <Image
          source={require('../../../assets/icon.png')}
          alt=""
          aria-hidden
          style={styles.logo}
        />
        <Text role="heading" aria-level={1} variant="display">
          {t('appName')}
        </Text>
        <Text variant="detail" tone="quiet">
          {t('signIn.tagline')}
        </Text>
      </View>
      <Card style={styles.card}>{children}</Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    padding: 16,
    paddingBottom: 96,
  },
  brand: { alignItems: 'center', gap: 4 },
  logo: { width: 64, height: 64, borderRadius: 16, marginBottom: 8 },
  card: { width: '100%', maxWidth: 400, gap: 16 },
});
