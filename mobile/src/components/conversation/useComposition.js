import { canEdit } from '@companion/rules/chat/messages';
import { useEffect, useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { serverNow, useMe } from '../../stores/account';
import { getDraft, saveDraft } from '../../stores/chat/drafts';
import { editMessage } from '../../stores/chat/messageActions';
import { sendFile, sendText } from '../../stores/chat/outbox';
import { getThread } from '../../stores/chat/threadStore';
import { reportTyping } from '../../stores/chat/typing';
import { showToast } from '../../stores/overlays';
import { finishedText } from './mentions';
import { useOpenConversation, useView } from './viewState';

function wordsOf(source) {
  return { text: source?.text ?? '', mentions: source?.mentions ?? [] };
}

/** An edit has words of its own, so that the draft beneath it is still there afterwards. */
function useRevision(editing, view) {
  const [revision, setRevision] = useState(null);
  if (revision && revision.id !== editing?.id) setRevision(null);
  const words = revision ?? wordsOf(editing);

  const saving = useAction(async (change) => {
    if (change.text !== wordsOf(editing).text) await editMessage(editing, change);
    view.setState({ editing: null });
  });

  return {
    words,
    write: (change) => setRevision({ ...words, ...change, id: editing.id }),
    submit: () => saving.run(finishedText(words)),
  };
}

/** The composer's `words` (`{ text, mentions }`), and how to change and send them. */
export function useComposition(conversationId) {
  const myId = useMe().id;
  const { view, timeline, actions } = useOpenConversation();
  const replyTo = useView((state) => state.replyTo);
  const editing = useView((state) => state.editing);
  const [draft, setDraft] = useState(() => wordsOf(getDraft(conversationId)));
  const revision = useRevision(editing, view);

  useEffect(() => {
    saveDraft(conversationId, { ...draft, replyTo });
  }, [conversationId, draft, replyTo]);

  function write({ text, mentions = draft.mentions }) {
    setDraft({ text, mentions });
    if (text) reportTyping(conversationId);
  }

  function submit() {
    sendText(conversationId, { ...finishedText(draft), replyTo });
    setDraft(wordsOf(null));
    view.setState({ replyTo: null });
    timeline.showSent();
  }

  async function sendFiles(items) {
    view.setState({ replyTo: null });
    for (const [index, { file, caption }] of items.entries()) {
      const details = { text: caption || undefined, replyTo: index === 0 ? replyTo : null };
      await sendFile(conversationId, file, details).catch((error) => showToast(error.message));
    }
    timeline.showSent();
  }

  function editLast() {
    const own = getThread(conversationId).messages.filter(({ senderId }) => senderId === myId);
    if (own.length > 0 && canEdit(own.at(-1), myId, serverNow())) actions.edit(own.at(-1));
  }

  const writing = editing ? revision : { words: draft, write, submit };
  return { ...writing, sendFiles, editLast, replyTo, editing };
}
