export const PREFIX_LENGTH = 2;
export const CODE_LENGTHS = [6, 7, 9, 11];

const CODE_PATTERN = /^[A-Z]{2}[0-9A-HJKMNP-TV-Z]{4,9}$/;

/** Expects normalised input. */
export function isAddressCode(value: string): boolean {
  return CODE_PATTERN.test(value) && CODE_LENGTHS.includes(value.length);
}

export function splitCode(code: string): {prefix: string; suffix: string} {
  return {
    prefix: code.slice(0, PREFIX_LENGTH),
    suffix: code.slice(PREFIX_LENGTH),
  };
}

/** Separates the characters so that a screen reader reads them one by one. */
export function spellCode(code: string): string {
  return Array.from(code).join(' ');
}
