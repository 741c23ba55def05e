import { createContext, useContext } from 'react';
import { createStore, useStore } from 'zustand';

/**
 * What the reader is doing in the open conversation. It is a store, not React state, so that a
 * change redraws only the rows that it concerns.
 */
export function createViewState(replyTo = null) {
  return createStore(() => ({
    replyTo,
    editing: null,
    /** Messages, oldest first; selecting ends with the last one. */
    selected: [],
    /** `{ seq }`, a new object for each jump, so that the same message can flash again. */
    highlight: null,
    /** `{ name, … }`: the menu or sheet that is open. */
    overlay: null,
    isSearching: false,
    /** The message under the finger, the one being swiped, and how far. */
    touched: null,
    swiped: null,
    pull: 0,
  }));
}

/** `{ view, timeline, actions }`, which stay the same while the conversation is open. */
export const OpenConversation = createContext(null);

export function useOpenConversation() {
  return useContext(OpenConversation);
}

export function useView(selector) {
  return useStore(useOpenConversation().view, selector);
}

/**
 * Brings the messages that the view holds up to date with `messages`, and lets go of deleted ones,
 * so that their words do not linger in a reply strip, a menu or the clipboard.
 */
export function followChanges(view, messages) {
  function current(held) {
    if (!held) return null;
    const isSame = ({ id, clientId }) => (held.id ? id === held.id : clientId === held.clientId);
    const message = messages.find(isSame) ?? held;
    return message.deletedAt ? null : message;
  }

  const { replyTo, editing, selected, overlay } = view.getState();
  const changes = { replyTo: current(replyTo), editing: current(editing) };
  if (selected.length > 0) changes.selected = selected.map(current).filter(Boolean);
  if (overlay?.message) {
    const message = current(overlay.message);
    changes.overlay = message && { ...overlay, message };
  }
  view.setState(changes);
}
