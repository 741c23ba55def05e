import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { TYPE } from '../../theme/type';
import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField({ label, value, onChange, style, ...props }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.field }, style]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.quiet}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={200}
        returnKeyType="search"
        {...props}
        style={[TYPE.body, styles.input, { color: colors.text }]}
      />
      {value ? (
        <IconButton
          icon="close"
          tone="quiet"
          label={t('actions.clear')}
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: 12,
    marginVertical: 8,
    paddingLeft: 12,
    borderRadius: 10,
  },
  input: { flex: 1, minWidth: 0, minHeight: 44, outlineWidth: 0, outlineStyle: 'solid' },
});
