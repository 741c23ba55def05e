import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { PdfView } from '../../components/policies/PdfView';
import { Hint } from '../../components/ui/Hint';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { useQuery } from '../../hooks/useQuery';
import { useResolved } from '../../hooks/useResolved';
import { saveMedia } from '../../stores/media';
import { policiesQuery, readPolicyFile } from '../../stores/policies';

function Reader({ policy: { fileKey, title }, onRetry }) {
  const { t } = useTranslation();
  const { data, error } = useResolved(useCallback(() => readPolicyFile(fileKey), [fileKey]));
  const [isUnreadable, setUnreadable] = useState(false);

  if (isUnreadable)
    return <Hint role="alert" icon="file-alert-outline" message={t('policies.unreadable')} />;
  return (
    <Loaded query={{ data, error: error && { message: t('policies.notKept') }, refetch: onRetry }}>
      {(bytes) => <PdfView bytes={bytes} label={title} onError={() => setUnreadable(true)} />}
    </Loaded>
  );
}

export function PolicyScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useQuery(policiesQuery);
  const [attempt, setAttempt] = useState(0);
  const policy = query.data?.items.find((each) => each.id === id);
  const saveButton = policy && (
    <IconButton
      icon="tray-arrow-down"
      label={t('policies.save')}
      onPress={() => saveMedia(policy.file)}
    />
  );

  return (
    <Screen fullWidth title={policy?.title ?? t('policies.one')} actions={saveButton}>
      <Loaded query={query}>
        {() =>
          policy ? (
            <Reader
              key={`${policy.fileKey}/${attempt}`}
              policy={policy}
              onRetry={() => setAttempt(attempt + 1)}
            />
          ) : (
            <Hint icon="book-open-outline" message={t('policies.gone')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
