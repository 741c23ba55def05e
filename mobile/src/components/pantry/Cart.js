import { totalPointsOf } from '@companion/rules/pantry/orders';
import { orderInput } from '@companion/rules/pantry/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { placeOrder } from '../../api/pantry';
import { useQuery } from '../../hooks/useQuery';
import { useServerForm } from '../../hooks/useServerForm';
import { useMe } from '../../stores/account';
import { emptyCart, menuQuery, useCart } from '../../stores/pantry';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Fact } from '../ui/Fact';
import { Row } from '../ui/Row';
import { Quantity } from './Quantity';

/** The menu's items that are in the cart, each with its `qty`. */
export function useCartLines() {
  const cart = useCart();
  const menu = useQuery(menuQuery).data?.items ?? [];
  return menu.filter(({ id }) => cart[id] > 0).map((item) => ({ ...item, qty: cart[item.id] }));
}

export function Cart({ lines, onPlaced }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const points = t('pantry.points', { count: totalPointsOf(lines) });
  const items = lines.map(({ id, qty }) => ({ menuItemId: id, qty }));
  const form = useServerForm({
    // The lines join the form's values, so that a changed cart is a new submission.
    schema: orderInput.pick({ deskLocation: true }).transform((desk) => ({ ...desk, items })),
    defaultValues: { deskLocation: useMe().deskLocation },
    send: placeOrder,
    onDone() {
      emptyCart();
      onPlaced();
    },
  });

  return (
    <>
      <Button
        icon="cart-outline"
        label={t('pantry.review', { points })}
        onPress={() => setOpen(true)}
      />
      {isOpen ? (
        <FormSheet
          form={form}
          title={t('pantry.cart')}
          onClose={() => setOpen(false)}
          submit={{ label: t('pantry.place') }}
          // The form outlives the sheet, so closing it loses nothing.
          hasUnsaved={false}
        >
          {lines.map((line) => (
            <Row
              key={line.id}
              title={line.name}
              detail={
                line.available
                  ? t('pantry.points', { count: line.points * line.qty })
                  : t('pantry.unavailable')
              }
              trailing={<Quantity item={line} />}
              style={styles.line}
            />
          ))}
          <Fact label={t('pantry.total')} value={points} />
          <TextField form={form} name="deskLocation" label={t('pantry.desk')} />
        </FormSheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: 0, paddingVertical: 0 } });
