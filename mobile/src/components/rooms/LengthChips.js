import { lengthsFrom } from '@companion/rules/rooms/availability';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { freeLengthFrom, lengthsUpTo } from './drafts';
import { lengthOptions } from './words';

/** Offers the common lengths that fit, and on request every length that the rules allow. */
export function LengthChips({ room, start, today, shortest = 0, value, onChange }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const allowed = lengthsFrom(start, today).filter((length) => length >= shortest);
  // From a taken start nothing fits, and the length only shapes the alternatives.
  const usual = lengthsUpTo(freeLengthFrom(room, start, today) || Infinity, start, today);
  const fitting = allowed.filter((length) => length === value || usual.includes(length));

  return (
    <View>
      <Chips
        label={t('rooms.howLong')}
        options={lengthOptions(showsAll ? allowed : fitting)}
        value={value}
        onChange={onChange}
      />
      {showsAll || fitting.length === allowed.length ? null : (
        <Button
          kind="text"
          compact
          label={t('rooms.sheet.otherLengths')}
          onPress={() => setShowsAll(true)}
          style={styles.more}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ more: { alignSelf: 'flex-start', marginBottom: -8 } });
