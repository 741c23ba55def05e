import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signIn } from '../../auth/session';
import { Standalone } from '../../components/layout/Standalone';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';

export function SignInScreen() {
  const { t } = useTranslation();
  const [{ isBusy, error }, setAttempt] = useState({});

  function start() {
    setAttempt({ isBusy: true });
    signIn().then(
      () => setAttempt({}),
      (failure) => setAttempt({ error: failure }),
    );
  }

  return (
    <Standalone>
      <Text tone="quiet" center>
        {t('signIn.explanation')}
      </Text>
      <Notice tone="error" message={error?.message} />
      <Button label={t('signIn.button')} busy={isBusy} onPress={start} />
    </Standalone>
  );
}
