import { DOCUMENT_TYPES } from '@companion/rules/media/limits';
import { useTranslation } from 'react-i18next';
import { ColumnGuide } from '../../components/imports/ColumnGuide';
import { FileReview } from '../../components/imports/FileReview';
import { HeldImports } from '../../components/imports/HeldImports';
import { changeCountOf } from '../../components/imports/Preview';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { pickDocuments } from '../../device/pickers';
import { useFileImport } from '../../hooks/useFileImport';
import { usePicking } from '../../hooks/usePicking';
import { useQuery } from '../../hooks/useQuery';
import { importQuery } from '../../stores/imports';

// Windows gives CSV files Excel's old type.
const FILE_TYPES = ['text/*', 'application/csv', DOCUMENT_TYPES.xls, DOCUMENT_TYPES.xlsx];

function Actions({ flow }) {
  const { t } = useTranslation();
  const { file, preview, error, isReading, isSaving } = flow;
  const picking = usePicking(([chosen]) => flow.open(chosen));
  const count = preview ? changeCountOf(preview) : 0;
  // With a file but no preview, the error stands where the preview would.
  const problem = picking.problem ?? (file && !preview ? undefined : error);

  return (
    <>
      <Notice tone="error" message={problem?.message} />
      {count > 0 ? (
        <Button
          label={t(preview.needsColleague ? 'imports.sendToColleague' : 'imports.import', {
            count,
          })}
          busy={isSaving}
          onPress={flow.save}
        />
      ) : null}
      <Button
        kind={count > 0 ? 'text' : 'primary'}
        label={t(file ? 'imports.chooseAnother' : 'imports.choose')}
        disabled={isReading || isSaving}
        onPress={() => picking.pick(() => pickDocuments({ types: FILE_TYPES }))}
      />
    </>
  );
}

/** Any of the server's imports: `people`, `pay`, `loans` or `cover`. */
export function ImportScreen({ kind }) {
  const { t } = useTranslation();
  const query = useQuery(importQuery, { kind });
  const flow = useFileImport(kind);
  const { file, outcome } = flow;

  return (
    <Screen scroll title={t(`imports.kinds.${kind}.title`)} footer={<Actions flow={flow} />}>
      <Notice
        tone="success"
        message={
          outcome && t(`imports.outcomes.${outcome.status}`, { count: changeCountOf(outcome) })
        }
      />
      <Loaded query={query}>
        {({ columns, canDeactivateMissing, held }) =>
          file ? (
            <FileReview kind={kind} flow={flow} canDeactivateMissing={canDeactivateMissing} />
          ) : (
            <>
              <HeldImports kind={kind} items={held} />
              <Text tone="quiet">{`${t(`imports.kinds.${kind}.intro`)} ${t('imports.intro')}`}</Text>
              <ColumnGuide kind={kind} columns={columns} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
