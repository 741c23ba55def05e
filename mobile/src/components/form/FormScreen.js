import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../stores/account';
import { confirmDiscard } from '../../stores/overlays';
import { Screen } from '../layout/Screen';
import { Card } from '../ui/Card';
import { SubmitButton } from './SubmitButton';

const CARD = { gap: 12 };

/** A page for one `useServerForm`: its fields in a card, and a question before losing them. */
export function FormScreen({
  form,
  submitLabel,
  submitDisabled,
  above,
  below,
  children,
  ...screen
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useAccount(({ status }) => status === 'signedIn');

  usePreventRemove(form.isDirty && isSignedIn, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  return (
    <Screen
      scroll
      {...screen}
      footer={
        <SubmitButton
          form={form}
          label={submitLabel ?? t('actions.save')}
          disabled={submitDisabled}
        />
      }
    >
      {above}
      <Card style={CARD}>{children}</Card>
      {below}
    </Screen>
  );
}
