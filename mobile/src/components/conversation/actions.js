import { MAX_FORWARDED_MESSAGES } from '@companion/rules/chat/limits';
import { copyText } from '../../device/clipboard';
import { t } from '../../i18n/translate';
import { deleteMessage, setMessagePinned, toggleReaction } from '../../stores/chat/messageActions';
import { discardQueued } from '../../stores/chat/outbox';
import { confirm, showToast } from '../../stores/overlays';
import { previewOf } from '../../utils/messageText';

function toastFailure(error) {
  showToast(error.message);
}

function transcriptOf(messages) {
  if (messages.length === 1) return messages[0].text;
  return messages
    .map((message) => `${message.sender.name}: ${message.text ?? previewOf(message)}`)
    .join('\n');
}

function confirmDeleting(messages) {
  return confirm({
    title: t('conversation.deleting.title', { count: messages.length }),
    message: t(messages[0].id ? 'conversation.deleting.message' : 'conversation.deleting.unsent'),
    confirmLabel: t('actions.delete'),
    destructive: true,
  });
}

/** What can be done to messages, from a menu, a gesture or the selection bar alike. */
export function createActions(view) {
  function endSelection() {
    view.setState({ selected: [] });
  }

  return {
    endSelection,
    show: (name, details) => view.setState({ overlay: { name, ...details } }),
    dismiss: () => view.setState({ overlay: null }),
    reply: (message) => view.setState({ replyTo: message, editing: null, isSearching: false }),
    edit: (message) => view.setState({ editing: message, isSearching: false }),
    react: (message, emoji) => toggleReaction(message, emoji).catch(toastFailure),
    togglePinned: (message) => setMessagePinned(message, !message.pinnedAt).catch(toastFailure),

    toggleSelected(message) {
      const { selected } = view.getState();
      const others = selected.filter(({ id }) => id !== message.id);
      if (others.length < selected.length) view.setState({ selected: others });
      else if (selected.length < MAX_FORWARDED_MESSAGES)
        view.setState({ selected: [...selected, message].sort((a, b) => a.seq - b.seq) });
      else showToast(t('conversation.selection.limit', { count: MAX_FORWARDED_MESSAGES }));
    },

    async copy(messages) {
      endSelection();
      const isCopied = await copyText(transcriptOf(messages)).catch(() => false);
      showToast(t(isCopied ? 'conversation.menu.copied' : 'conversation.menu.notCopied'));
    },

    async remove(messages) {
      if (!(await confirmDeleting(messages))) return;
      endSelection();
      await Promise.all(
        messages.map((message) =>
          message.id ? deleteMessage(message) : discardQueued(message.clientId),
        ),
      ).catch(toastFailure);
    },
  };
}
