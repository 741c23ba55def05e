import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmHeld, discardHeld } from '../../api/imports';
import { useAction } from '../../hooks/useAction';
import { useOffice } from '../../hooks/useOffice';
import { useQuery } from '../../hooks/useQuery';
import { heldPreviewQuery } from '../../stores/imports';
import { confirm, showToast } from '../../stores/overlays';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Preview } from './Preview';

function HeldSheet({ kind, held: { id, fileName, requestedBy }, onClose }) {
  const { t } = useTranslation();
  const query = useQuery(heldPreviewQuery, { kind, id });
  const { fingerprint, needsColleague } = query.data ?? {};
  const [refusal, setRefusal] = useState(null);

  function onError(error) {
    setRefusal(error);
    query.refetch();
  }
  const confirming = useAction(confirmHeld, { onError });
  const discarding = useAction(discardHeld, { onError });

  async function accept() {
    if (!(await confirming.run({ kind, id, fingerprint }))) return;
    showToast(t('imports.held.confirmed', { fileName }));
    onClose();
  }

  async function discard() {
    const isSure = await confirm({
      title: t('imports.held.discardTitle'),
      message: t('imports.held.discardMessage', { fileName }),
      confirmLabel: t('imports.held.discard'),
      destructive: true,
    });
    if (isSure && (await discarding.run({ kind, id }))) onClose();
  }

  const footer = (
    <>
      <Notice tone="error" message={refusal?.message} />
      {fingerprint && !needsColleague ? (
        <Button label={t('imports.held.confirm')} busy={confirming.isBusy} onPress={accept} />
      ) : null}
      <Button
        kind="text"
        destructive
        label={t('imports.held.discard')}
        busy={discarding.isBusy}
        onPress={discard}
      />
    </>
  );
  return (
    <Sheet title={fileName} footer={footer} onClose={onClose}>
      <Loaded query={query}>
        {(preview) => (
          <>
            <Notice
              message={t(needsColleague ? 'imports.held.yours' : 'imports.held.theirs', {
                name: requestedBy,
              })}
            />
            <Preview preview={preview} />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}

/** The files that change their sender's own row, and so wait for a colleague. */
export function HeldImports({ kind, items }) {
  const { t } = useTranslation();
  const { dayAndTime } = useOffice();
  const [openId, setOpenId] = useState(null);
  const opened = items.find(({ id }) => id === openId);
  if (items.length === 0) return null;

  return (
    <Section title={t('imports.held.title')}>
      <Card flush>
        {items.map(({ id, fileName, requestedBy, createdAt }) => (
          <Row
            key={id}
            icon="account-clock-outline"
            title={fileName}
            detail={`${requestedBy} · ${dayAndTime(createdAt)}`}
            trailing={<Icon name="chevron-right" />}
            onPress={() => setOpenId(id)}
          />
        ))}
      </Card>
      {opened ? <HeldSheet kind={kind} held={opened} onClose={() => setOpenId(null)} /> : null}
    </Section>
  );
}
