import { MAX_QUANTITY } from '@companion/rules/pantry/orders';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCart } from '../../stores/pantry';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** How many of a menu item are in the cart, with buttons to change that. */
export function Quantity({ item: { id, name, available } }) {
  const { t } = useTranslation();
  const qty = useCart((cart) => cart[id] ?? 0);
  const change = (by) => () => useCart.setState({ [id]: qty + by });
  return (
    <View style={styles.row}>
      {qty > 0 ? (
        <>
          <IconButton
            icon="minus-circle-outline"
            label={t('pantry.remove', { name })}
            onPress={change(-1)}
          />
          <Text variant="title">{qty}</Text>
        </>
      ) : null}
      <IconButton
        icon="plus-circle"
        label={t('pantry.add', { name })}
        disabled={!available || qty === MAX_QUANTITY}
        onPress={change(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
