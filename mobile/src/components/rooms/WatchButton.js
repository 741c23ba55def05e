import { useTranslation } from 'react-i18next';
import { stopWatching, watchSlot } from '../../api/rooms';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { watchesQuery } from '../../stores/rooms';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function WatchButton({ slot }) {
  const { t } = useTranslation();
  const watch = useQuery(watchesQuery).data?.items.find((item) =>
    Object.entries(slot).every(([key, value]) => item[key] === value),
  );
  const [start, stop] = [useAction(watchSlot), useAction(stopWatching)];

  return (
    <>
      {watch ? (
        <Text role="status" variant="detail" tone="quiet" center>
          {t('rooms.watch.started')}
        </Text>
      ) : null}
      <Button
        kind="outlined"
        icon={watch ? 'bell-off-outline' : 'bell-outline'}
        label={t(watch ? 'rooms.watch.stop' : 'rooms.watch.start')}
        busy={start.isBusy || stop.isBusy}
        onPress={() => (watch ? stop.run(watch.id) : start.run(slot))}
      />
    </>
  );
}
