import { fireEvent, screen } from 'expo-router/testing-library';
import { apiAs, openPhone } from '../../../test/phone/openPhone';

test('the request form works out the instalment as one types', async () => {
  const { items } = await apiAs('arjun').get('/loan-products');
  const { id } = items.find(({ name }) => name === 'Emergency loan');
  await openPhone('arjun', `/loans/new?product=${id}`);

  fireEvent.changeText(await screen.findByLabelText('Amount'), '1000');

  expect(await screen.findByText(/83\.33$/)).toBeTruthy();
  expect(screen.getByText(/83\.37$/)).toBeTruthy();
});

test('a running loan shows its balance and its payments', async () => {
  const [{ id }] = (await apiAs('maya').get('/loans')).items;

  await openPhone('maya', `/loans/${id}`);

  expect(await screen.findByText(/1,200\.00 of .*4,800\.00 repaid/)).toBeTruthy();
  expect(screen.getAllByText(/\d{4} payroll$/)).toHaveLength(3);
});
