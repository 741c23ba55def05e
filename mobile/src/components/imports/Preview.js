import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const TONES = { added: 'success', updated: 'info', deactivated: 'error', unchanged: 'neutral' };

export function changeCountOf({ counts }) {
  return counts.added + counts.updated + counts.deactivated;
}

function Listed({ title, items, total, renderItem }) {
  const { t } = useTranslation();
  const more = total - items.length;
  return (
    <Section title={title}>
      <Card role="list" aria-label={title} style={styles.list}>
        {items.map((item, index) => (
          <View key={index} role="listitem" style={styles.item}>
            {renderItem(item)}
          </View>
        ))}
      </Card>
      {more > 0 ? (
        <Text variant="detail" tone="quiet">
          {t('imports.andMore', { count: more })}
        </Text>
      ) : null}
    </Section>
  );
}

function Problem({ row, column, message }) {
  const { t } = useTranslation();
  const place = [row && t('imports.row', { row }), column].filter(Boolean).join(' · ');
  return (
    <>
      <Text variant="detail" weight="bold" tone="error">
        {place || t('imports.wholeFile')}
      </Text>
      <Text variant="detail" selectable>
        {message}
      </Text>
    </>
  );
}

function Change({ action, label, fields }) {
  const { t } = useTranslation();
  const blank = t('imports.blank');
  const lines = fields.map(({ column, from, to }) =>
    t(action === 'added' ? 'imports.newValue' : 'imports.changedValue', {
      name: t(`imports.columns.${column}`),
      from: from || blank,
      to: to || blank,
    }),
  );
  return (
    <>
      <View style={styles.heading}>
        <Text weight="medium" style={styles.label}>
          {label}
        </Text>
        <Pill label={t(`imports.actions.${action}`)} tone={TONES[action]} />
      </View>
      <Text variant="detail" tone="quiet">
        {lines.join(action === 'added' ? ' · ' : '\n')}
      </Text>
    </>
  );
}

/** What stops a file, or else what it would change. */
export function Preview({ preview }) {
  const { t } = useTranslation();
  const { problems, problemCount, counts, changes, ignoredColumns, fingerprint } = preview;
  const ignored = ignoredColumns.join(', ');

  return (
    <>
      {problemCount > 0 ? (
        <>
          <Notice tone="error" message={t('imports.fixFirst', { count: problemCount })} />
          <Listed
            title={t('imports.problems')}
            items={problems}
            total={problemCount}
            renderItem={(problem) => <Problem {...problem} />}
          />
        </>
      ) : null}
      {fingerprint ? (
        <View style={styles.counts}>
          {Object.entries(counts)
            .filter(([, count]) => count > 0)
            .map(([action, count]) => (
              <Pill
                key={action}
                label={t(`imports.counts.${action}`, { count })}
                tone={TONES[action]}
              />
            ))}
        </View>
      ) : null}
      <Notice tone="neutral" message={ignored && t('imports.ignored', { columns: ignored })} />
      {changes.length > 0 ? (
        <Listed
          title={t('imports.changes')}
          items={changes}
          total={changeCountOf(preview)}
          renderItem={(change) => <Change {...change} />}
        />
      ) : (
        <Notice tone="success" message={fingerprint && t('imports.nothingNew')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 16 },
  item: { gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
