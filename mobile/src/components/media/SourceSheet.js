import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../ui/Notice';
import { PermissionHelp } from '../ui/PermissionHelp';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Spinner } from './Spinner';
import { SOURCES } from './sources';

/** Offers the named `sources`, and shows how `picking` (from `usePicking`) is going. */
export function SourceSheet({ title, sources, limit, types, picking, onClose }) {
  const { t } = useTranslation();
  const { pick, isPreparing, problem, dismiss } = picking;

  function close() {
    dismiss();
    onClose();
  }

  return (
    <Sheet flush title={title} onClose={close}>
      {problem ? (
        <View style={styles.problem}>
          {problem.permission ? (
            <PermissionHelp permission={problem.permission} />
          ) : (
            <Notice tone="error" message={problem.message} />
          )}
        </View>
      ) : null}
      {isPreparing ? (
        <Row leading={<Spinner />} title={t('media.preparing')} />
      ) : (
        sources.map((name) => (
          <Row
            key={name}
            icon={SOURCES[name].icon}
            title={t(`media.sources.${name}`)}
            onPress={() => pick((onChosen) => SOURCES[name].pick({ limit, types, onChosen }))}
          />
        ))
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ problem: { paddingHorizontal: 16, paddingVertical: 8 } });
