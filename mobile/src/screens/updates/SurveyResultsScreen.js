import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { downloadSurveyResults } from '../../api/updates';
import { BarChart } from '../../components/charts/BarChart';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { Text } from '../../components/ui/Text';
import { SurveyCard } from '../../components/updates/SurveyCard';
import { WithdrawButton } from '../../components/updates/WithdrawButton';
import { saveFile } from '../../device/saveFile';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { surveyResultsQuery } from '../../stores/updates';

function QuestionTotals({ question, totals: { answerCount, choices, texts } }) {
  const { t } = useTranslation();
  const bars = choices.map(({ label, count }) => ({ label, value: count }));
  return (
    <Card title={question.text}>
      <Text variant="caption" tone="quiet">
        {t('updates.manage.answerCount', { count: answerCount })}
      </Text>
      {bars.length > 0 ? <BarChart label={question.text} bars={bars} max={answerCount} /> : null}
      {texts.length > 0 ? <Text selectable>{texts.join('\n\n')}</Text> : null}
    </Card>
  );
}

export function SurveyResultsScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useQuery(surveyResultsQuery, { id });
  const exporting = useAction(async () => saveFile(await downloadSurveyResults(id)));
  const isEditable = query.data?.withdrawnAt === null;

  return (
    <Screen
      scroll
      title={t('updates.manage.results')}
      actions={
        isEditable && (
          <IconButton
            icon="pencil-outline"
            label={t('actions.edit')}
            onPress={() => router.push(`/admin/updates/survey?id=${id}`)}
          />
        )
      }
    >
      <Loaded query={query}>
        {(survey) => (
          <>
            <SurveyCard
              survey={survey}
              detail={t('updates.manage.responseCount', { count: survey.responseCount })}
            />
            {survey.questions.map((question, index) => (
              <QuestionTotals key={question.id} question={question} totals={survey.totals[index]} />
            ))}
            <Button
              kind="tonal"
              icon="download-outline"
              label={t('updates.manage.export')}
              busy={exporting.isBusy}
              onPress={exporting.run}
            />
            {isEditable ? <WithdrawButton kind="surveys" update={survey} /> : null}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
