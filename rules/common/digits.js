// Arabic, Persian, Devanagari and Bengali digits, which those keyboards type.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];
const OTHER_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef]/g;

export function westernDigits(text) {
  return text.replace(OTHER_DIGIT, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - ZEROS.find((zero) => code < zero + 10));
  });
}
