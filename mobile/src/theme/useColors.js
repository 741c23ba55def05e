import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';

export function useColors() {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** The same one of `colors.people` for an id, every time. */
export function colorOfPerson(colors, id) {
  const sum = [...id].reduce((total, character) => total + character.charCodeAt(0), 0);
  return colors.people[sum % colors.people.length];
}
