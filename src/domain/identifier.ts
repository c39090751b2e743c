/** Whitespace, dashes, the minus sign, invisible format characters and accents. */
const IGNORED_CHARACTERS = /[\s\p{Pd}\u2212\p{Cf}\p{M}]/gu;
const DECIMAL_DIGIT = /\p{Nd}/u;

/** Unicode encodes the digits of each script as a consecutive run from 0 to 9. */
function convertDigitToAscii(character: string): string {
  if (!DECIMAL_DIGIT.test(character)) {
    return character;
  }
  const codePoint = character.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return String(offset % 10);
}

/** Reduces a typed or pasted address, voucher or reset code to its canonical form. */
export function normalizeIdentifier(input: string): string {
  const significant = input.normalize('NFKD').replace(IGNORED_CHARACTERS, '');
  return Array.from(significant, convertDigitToAscii).join('').toUpperCase();
}
