import { Appearance } from 'react-native';
import { create } from 'zustand';
import { darkColors, lightColors } from './colors';

function systemColors() {
  return Appearance.getColorScheme() === 'dark' ? darkColors : lightColors;
}

/** One listener serves all, where `useColorScheme` would add one for every text and icon. */
export const useColors = create((set) => {
  Appearance.addChangeListener(() => set(systemColors(), true));
  return systemColors();
});

/** The same one of `colors.people` for an id, every time. */
export function colorOfPerson(colors, id) {
  const sum = [...id].reduce((total, character) => total + character.charCodeAt(0), 0);
  return colors.people[sum % colors.people.length];
}
