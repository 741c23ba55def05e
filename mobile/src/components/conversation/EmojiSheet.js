import { useTranslation } from 'react-i18next';
import { Loaded } from '../ui/Loaded';
import { Sheet } from '../ui/Sheet';
import { useEmojiGrid } from './useEmojiGrid';

export function EmojiSheet({ message, actions }) {
  const { t } = useTranslation();
  const grid = useEmojiGrid();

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
