import { useEffect, useRef, useState } from 'react';
import { placeCaret } from '../../device/desktop';
import { useQuery } from '../../hooks/useQuery';
import { useMe } from '../../stores/account';
import { membersQuery } from '../../stores/chat/queries';
import { completeMention, suggestMembers } from './mentions';

/** Offers members after an @, and completes the one that is picked. */
export function useMentioning({ id, isGroup }, { words, write }, inputRef) {
  const myId = useMe().id;
  const { text } = words;
  const members = useQuery(membersQuery, { id }, { enabled: isGroup }).data?.items ?? [];
  // Counted from the end, the caret stays put while typing, whichever event comes first.
  const [afterCaret, setAfterCaret] = useState(0);
  const [choice, setChoice] = useState({});
  const nextCaret = useRef(null);
  const caret = Math.max(0, text.length - afterCaret);

  const { index = 0, isDismissed } = choice.text === text ? choice : {};
  const others = members.filter((member) => member.id !== myId);
  const people = isDismissed ? [] : suggestMembers(text.slice(0, caret), others, words.mentions);

  useEffect(() => {
    if (nextCaret.current === null) return;
    inputRef.current.focus();
    placeCaret(inputRef.current, nextCaret.current);
    nextCaret.current = null;
  });

  function pick(person) {
    const { caret: position, ...completed } = completeMention(words, caret, person);
    nextCaret.current = position;
    setAfterCaret(completed.text.length - position);
    write(completed);
  }

  function step(by) {
    setChoice({ text, index: (index + by + people.length) % people.length });
  }

  const keys = people.length > 0 && {
    ArrowDown: () => step(1),
    ArrowUp: () => step(-1),
    Enter: () => pick(people[index] ?? people[0]),
    Tab: () => pick(people[index] ?? people[0]),
    Escape: () => setChoice({ text, isDismissed: true }),
  };

  function onSelectionChange({ nativeEvent: { selection, text: current = text } }) {
    setAfterCaret(Math.max(0, current.length - selection.end));
  }

  return { people, index, pick, keys, onSelectionChange };
}
