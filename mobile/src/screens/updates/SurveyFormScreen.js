import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { saveUpdate } from '../../api/updates';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { LoadedPage } from '../../components/layout/LoadedPage';
import { Notice } from '../../components/ui/Notice';
import { OfficeTimeNote } from '../../components/ui/OfficeTimeNote';
import { Text } from '../../components/ui/Text';
import { QuestionsEditor } from '../../components/updates/QuestionsEditor';
import { useOffice } from '../../hooks/useOffice';
import { useQuery } from '../../hooks/useQuery';
import { useServerForm } from '../../hooks/useServerForm';
import { goBack } from '../../navigation/moves';
import { showToast } from '../../stores/overlays';
import { surveyResultsQuery } from '../../stores/updates';
import { surveyFormSchema, surveyFormValues } from './surveyForm';

const MOMENTS = [
  ['opens', 'date', 'opensDate'],
  ['opens', 'time', 'opensTime'],
  ['closes', 'date', 'closesDate'],
  ['closes', 'time', 'closesTime'],
];

function SurveyForm({ survey = {} }) {
  const { t } = useTranslation();
  const { calendar } = useOffice();
  const form = useServerForm({
    schema: surveyFormSchema(calendar),
    defaultValues: surveyFormValues(calendar, survey),
    send: (values, options) => saveUpdate('surveys', survey.id, values, options),
    onDone() {
      showToast(t(survey.id ? 'forms.saved' : 'updates.manage.published'));
      goBack('/admin/updates/survey');
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(survey.id ? 'updates.manage.editSurvey' : 'updates.manage.newSurvey')}
      submitLabel={survey.id ? undefined : t('updates.manage.publish')}
      below={
        survey.responseCount > 0 ? (
          <Notice icon="lock-outline" message={t('updates.manage.locked')} />
        ) : (
          <QuestionsEditor form={form} />
        )
      }
    >
      <TextField form={form} name="title" label={t('updates.manage.title')} />
      {MOMENTS.map(([moment, mode, label]) => (
        <DateTimeField
          key={label}
          form={form}
          name={`${moment}.${mode}`}
          mode={mode}
          label={t(`updates.manage.${label}`)}
          optional
        />
      ))}
      <Text variant="caption" tone="quiet">
        {t('updates.manage.windowNote')}
      </Text>
      <OfficeTimeNote />
    </FormScreen>
  );
}

export function SurveyFormScreen() {
  const { id } = useLocalSearchParams();
  const query = useQuery(surveyResultsQuery, { id }, { enabled: Boolean(id) });
  return id ? (
    <LoadedPage query={query}>{(survey) => <SurveyForm survey={survey} />}</LoadedPage>
  ) : (
    <SurveyForm />
  );
}
