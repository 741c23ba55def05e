import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../ui/Loaded';
import { Sheet } from '../ui/Sheet';

export function EmojiSheet({ message, actions }) {
  const { t } = useTranslation();
  const [grid, setGrid] = useState({});

  // The names of every emoji weigh more than the rest of this screen.
  useEffect(() => {
    function refetch() {
      import('./EmojiGrid').then(
        (data) => setGrid({ data }),
        () => setGrid({ error: new Error(t('errors.unreachable')), refetch }),
      );
    }
    refetch();
  }, [t]);

  function pick(emoji) {
    actions.dismiss();
    actions.react(message, emoji);
  }

  return (
    <Sheet tall title={t('conversation.emoji.title')} onClose={actions.dismiss}>
      <Loaded query={grid}>{({ EmojiGrid }) => <EmojiGrid onPick={pick} />}</Loaded>
    </Sheet>
  );
}
