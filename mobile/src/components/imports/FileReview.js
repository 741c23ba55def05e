import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { Preview } from './Preview';

/** The chosen file of a `useFileImport`, what must be asked about it, and its preview. */
export function FileReview({ kind, flow, canDeactivateMissing }) {
  const { t } = useTranslation();
  const { file, choices, questions, preview, error, choose } = flow;
  return (
    <>
      <Card flush>
        <Row icon="file-table-outline" title={file.name} detail={t('imports.notSaved')} />
        {canDeactivateMissing ? (
          <SwitchRow
            title={t(`imports.kinds.${kind}.missing`)}
            value={Boolean(choices.deactivateMissing)}
            onChange={(deactivateMissing) => choose({ deactivateMissing })}
          />
        ) : null}
      </Card>
      {questions.map(({ key, message, options }) => (
        <Card key={key} title={t(`imports.questions.${key}`)}>
          <Text variant="detail">{message}</Text>
          <Chips
            label={t(`imports.questions.${key}`)}
            options={options}
            value={choices[key]}
            onChange={(value) => choose({ [key]: value })}
          />
        </Card>
      ))}
      <Notice tone="warning" message={preview?.needsColleague && t('imports.ownRow')} />
      <Loaded query={{ data: preview, error, refetch: () => choose({}) }}>
        {() => <Preview preview={preview} />}
      </Loaded>
    </>
  );
}
