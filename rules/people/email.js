export function isEmail(text) {
  return text.length <= 254 && /^[^\s@,;:<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/.test(text);
}
