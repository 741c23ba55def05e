import { surveyState } from '@companion/rules/updates/questions';
import { responseInput } from '@companion/rules/updates/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { answerSurvey } from '../../api/updates';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { LoadedPage } from '../../components/layout/LoadedPage';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { AnswerField } from '../../components/updates/AnswerField';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { useServerForm } from '../../hooks/useServerForm';
import { surveyQuery } from '../../stores/updates';

function OpenSurvey({ survey: { id, title, questions } }) {
  const { t } = useTranslation();
  const blanks = questions.map((question) => [
    question.id,
    question.kind === 'multiple' ? [] : null,
  ]);
  const form = useServerForm({
    schema: responseInput(questions),
    defaultValues: { answers: Object.fromEntries(blanks) },
    send: (response, options) => answerSurvey(id, response, options),
    onDone: (answered) => surveyQuery.patch((shown) => (shown.id === id ? answered : shown)),
  });
  const introduction = (
    <>
      <Text variant="headline">{title}</Text>
      <Notice icon="incognito" message={t('updates.anonymous')} />
    </>
  );

  return (
    <FormScreen
      form={form}
      title={t('updates.survey')}
      above={introduction}
      submitLabel={t('updates.submit')}
    >
      <Field form={form} name="answers">
        {() =>
          questions.map((question) => (
            <View key={question.id} style={styles.question}>
              <Text variant="title">{question.text}</Text>
              <AnswerField form={form} question={question} />
            </View>
          ))
        }
      </Field>
    </FormScreen>
  );
}

function FinishedSurvey({ survey: { title, questions, answers } }) {
  const { t } = useTranslation();
  return (
    <Screen scroll title={t('updates.survey')}>
      <Text variant="headline">{title}</Text>
      <Notice
        tone={answers ? 'success' : 'neutral'}
        message={t(answers ? 'updates.thanks' : 'updates.closedNote')}
      />
      {questions.map(({ id, text }) => (
        <Card key={id} title={text}>
          <Text tone="quiet">{[answers?.[id] ?? t('updates.skipped')].flat().join(', ')}</Text>
        </Card>
      ))}
    </Screen>
  );
}

export function SurveyScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const now = useNow();
  return (
    <LoadedPage query={useQuery(surveyQuery, { id })} title={t('updates.survey')}>
      {(survey) =>
        survey.answers || surveyState(survey, now) === 'closed' ? (
          <FinishedSurvey survey={survey} />
        ) : (
          // Answers given to earlier questions must not be sent for corrected ones.
          <OpenSurvey key={JSON.stringify(survey.questions)} survey={survey} />
        )
      }
    </LoadedPage>
  );
}

const styles = StyleSheet.create({ question: { gap: 4, paddingBottom: 16 } });
