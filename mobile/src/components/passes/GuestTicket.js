import { formatCode } from '@companion/rules/passes/codes';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sharePicture, shareText, sharesTextApart } from '../../device/sharePicture';
import { useOffice } from '../../hooks/useOffice';
import { showToast } from '../../stores/overlays';
import { useColors } from '../../theme/useColors';
import { formatDate } from '../../utils/dates';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { PassCode } from './PassCode';

// The guest reads this on another day and perhaps in another zone, so nothing says "today".
function useWords(pass) {
  const { t } = useTranslation();
  const { calendar, timeZone, companyName } = useOffice();
  const { dateOf, timeOf } = calendar;
  const inFull = (instant) =>
    `${formatDate(dateOf(instant), 'EEE d MMM yyyy')}, ${timeOf(instant)}`;
  const isOneDay = dateOf(pass.validFrom) === dateOf(pass.validTo);

  const title = t('passes.share.title', { name: pass.guestName });
  const lines = [
    t('passes.share.host', { host: [pass.host.name, companyName].filter(Boolean).join(', ') }),
    t('passes.share.purpose', { purpose: pass.purpose }),
    t('passes.share.window', {
      from: inFull(pass.validFrom),
      until: (isOneDay ? timeOf : inFull)(pass.validTo),
      zone: timeZone.split('/').pop().replaceAll('_', ' '),
    }),
  ];
  const code = t('passes.share.code', { code: formatCode(pass.code) });
  return { title, lines, text: [title, ...lines, code].join('\n') };
}

/** What the guest is sent, and Share. Its text is in the picture too, since some apps drop text. */
export function GuestTicket({ pass }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { title, lines, text } = useWords(pass);
  const ticket = useRef(null);
  const [isSharing, setSharing] = useState(false);
  const reportFailure = () => showToast(t('passes.share.failed'));

  async function share() {
    setSharing(true);
    const content = { name: 'guest-pass', title, text };
    const outcome = await sharePicture(ticket.current, content).catch(reportFailure);
    if (outcome === 'saved') showToast(t('passes.share.saved'));
    setSharing(false);
  }

  return (
    <>
      <View style={[styles.edge, { borderColor: colors.border }]}>
        <View
          ref={ticket}
          collapsable={false}
          style={[styles.ticket, { backgroundColor: colors.paper }]}
        >
          <Text variant="header" tone="ink" center>
            {title}
          </Text>
          <Text variant="detail" tone="ink" center>
            {lines.join('\n')}
          </Text>
          <PassCode kind="guest" code={pass.code} tone="ink" />
        </View>
      </View>
      <Button
        icon="share-variant-outline"
        label={t('actions.share')}
        busy={isSharing}
        onPress={share}
      />
      {sharesTextApart ? (
        <Button
          kind="outlined"
          label={t('passes.share.asText')}
          onPress={() => shareText({ title, text }).catch(reportFailure)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  edge: { borderRadius: 8, borderWidth: 1, overflow: 'hidden' },
  ticket: { padding: 16, gap: 4 },
});
