import { useTranslation } from 'react-i18next';
import { downloadTemplate } from '../../api/imports';
import { saveFile } from '../../device/saveFile';
import { useAction } from '../../hooks/useAction';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

function Columns({ title, kind, columns }) {
  const { t } = useTranslation();
  return (
    <Section title={title}>
      <Card>
        {columns.map(({ name }) => (
          <Text key={name} variant="detail" tone="quiet">
            <Text variant="detail" weight="bold" selectable>
              {name}
            </Text>
            {` · ${t(`imports.kinds.${kind}.notes.${name}`)}`}
          </Text>
        ))}
      </Card>
    </Section>
  );
}

export function ColumnGuide({ kind, columns }) {
  const { t } = useTranslation();
  const template = useAction(async () => saveFile(await downloadTemplate(kind)));
  return (
    <>
      <Columns
        title={t('imports.required')}
        kind={kind}
        columns={columns.filter(({ required }) => required)}
      />
      <Columns
        title={t('imports.optional')}
        kind={kind}
        columns={columns.filter(({ required }) => !required)}
      />
      <Button
        kind="outlined"
        icon="tray-arrow-down"
        label={t('imports.template')}
        busy={template.isBusy}
        onPress={template.run}
      />
    </>
  );
}
