export const CODE_BYTES = 16;

/** A code as it is stored, however it was typed. */
export function normaliseCode(text) {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

export function isPassCode(text) {
  return /^[0-9A-F]{32}$/.test(text);
}

/** In groups of four, for a guard to type when the camera fails. */
export function formatCode(code) {
  return code.match(/.{4}/g).join(' ');
}
