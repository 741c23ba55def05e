import { MUTED_FOR_EVER, MUTE_CHOICES } from '@companion/rules/chat/limits';
import { isMuted } from '@companion/rules/chat/messages';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { setPreferences } from '../../stores/chat/conversationActions';
import { showToast } from '../../stores/overlays';
import { Chip } from '../ui/Chips';
import { Row } from '../ui/Row';

function MuteRow({ conversation, onChange }) {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const { mutedUntil } = conversation;

  if (isMuted(conversation, useNow())) {
    const detail =
      mutedUntil === MUTED_FOR_EVER
        ? t('chat.actions.mutedAlways')
        : t('chat.actions.mutedUntil', { time: format(new Date(mutedUntil), 'EEE d MMM, HH:mm') });
    const unmute = () => onChange({ mute: 'off' });
    return (
      <Row icon="bell-outline" title={t('chat.actions.unmute')} detail={detail} onPress={unmute} />
    );
  }
  return (
    <>
      <Row
        icon="bell-off-outline"
        title={t('chat.actions.mute')}
        detail={isChoosing ? t('chat.actions.muteNote') : undefined}
        aria-expanded={isChoosing}
        onPress={() => setChoosing(!isChoosing)}
      />
      {isChoosing ? (
        <View style={styles.choices}>
          {MUTE_CHOICES.map((mute) => (
            <Chip
              key={mute}
              label={t(`chat.actions.muteFor.${mute}`)}
              onPress={() => onChange({ mute }).then(() => setChoosing(false))}
            />
          ))}
        </View>
      ) : null}
    </>
  );
}

/** Mute, pin and archive. `onDone` follows a change that worked. */
export function PreferenceRows({ conversation, onDone }) {
  const { t } = useTranslation();
  const { id, pinned, archived } = conversation;

  const { run } = useAction(async (changes) => {
    await setPreferences(id, changes);
    if (changes.archived) {
      const undo = () => run({ archived: false, pinned });
      showToast(t('chat.actions.archivedDone'), { label: t('chat.actions.undo'), onPress: undo });
    }
    onDone?.();
  });

  return (
    <>
      <MuteRow conversation={conversation} onChange={run} />
      <Row
        icon={pinned ? 'pin-off-outline' : 'pin-outline'}
        title={t(pinned ? 'chat.actions.unpin' : 'chat.actions.pin')}
        onPress={() => run({ pinned: !pinned, archived: false })}
      />
      <Row
        icon={archived ? 'archive-arrow-up-outline' : 'archive-outline'}
        title={t(archived ? 'chat.actions.unarchive' : 'chat.actions.archive')}
        onPress={() => run({ archived: !archived, pinned: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    paddingLeft: 52,
    paddingBottom: 4,
  },
});
