import { EmojiSheet } from './EmojiSheet';
import { ForwardSheet } from './ForwardSheet';
import { InfoSheet } from './InfoSheet';
import { MessageMenu } from './MessageMenu';
import { PinsSheet } from './PinsSheet';
import { ReactorsSheet } from './ReactorsSheet';
import { useOpenConversation, useView } from './viewState';

const OVERLAYS = {
  menu: MessageMenu,
  emoji: EmojiSheet,
  reactors: ReactorsSheet,
  info: InfoSheet,
  forward: ForwardSheet,
  pins: PinsSheet,
};

export function MessageOverlays({ canWrite }) {
  const { actions } = useOpenConversation();
  const overlay = useView((view) => view.overlay);
  if (!overlay) return null;
  const Overlay = OVERLAYS[overlay.name];
  return <Overlay {...overlay} actions={actions} canWrite={canWrite} />;
}
