import { Linking } from 'react-native';

// What a mouse and a keyboard add in a browser. A phone needs next to none of it.

export const hasMouse = false;

/** Props that make a Text open `url`. */
export function linkProps(url, onFailure) {
  return { role: 'link', onPress: () => Linking.openURL(url).catch(onFailure) };
}

/** On Android, `rows` would fix the height for good. */
export const oneLineAtFirst = {};

/** A phone's multiline input grows by itself. */
export function fitToText() {}

export function placeCaret(input, position) {
  input.setSelection(position, position);
}

export function useHeldFocus() {}
