import { MAX_KINDS_OF_REACTION } from '@companion/rules/chat/limits';
import { invalid } from '../../infra/refusal.js';
import { toJson } from './append.js';
import { changeMessage, requireContent } from './change.js';

const PICTURE = /^(\p{Extended_Pictographic}|\p{Regional_Indicator}|[\d#*]\ufe0f?\u20e3)/u;
const characters = new Intl.Segmenter();

function requireEmoji(text) {
  if (PICTURE.test(text) && [...characters.segment(text)].length === 1) return;
  throw invalid('bad_input', 'A reaction is one emoji');
}

export function setReaction(context, id, emoji, isOn) {
  requireEmoji(emoji);
  return changeMessage(context, id, async ({ actor }, message, { save }) => {
    requireContent(message);
    const people = message.reactions[emoji] ?? [];
    if (people.includes(actor.id) === isOn) return;

    const others = people.filter((other) => other !== actor.id);
    const reactions = { ...message.reactions, [emoji]: isOn ? [...others, actor.id] : others };
    if (reactions[emoji].length === 0) delete reactions[emoji];
    if (Object.keys(reactions).length > MAX_KINDS_OF_REACTION) {
      throw invalid('too_many_reactions', 'This message has no room for another kind of reaction');
    }
    await save({ reactions: toJson(reactions) });
  });
}
