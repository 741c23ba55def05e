import { formatCode } from '@companion/rules/passes/codes';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QrCode } from '../scanning/QrCode';
import { Text } from '../ui/Text';

const LINE_LENGTH = 16;

/** The QR code, and under it the whole code for a guard to type. */
export function PassCode({ kind, code, tone }) {
  const { t } = useTranslation();
  const lines = [code.slice(0, LINE_LENGTH), code.slice(LINE_LENGTH)].map(formatCode);
  return (
    <>
      <QrCode value={code} label={t(`passes.${kind}.qrCode`)} />
      <Text variant="title" tone={tone} center selectable style={styles.code}>
        {lines.join('\n')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ code: { fontVariant: ['tabular-nums'] } });
