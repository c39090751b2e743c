import {CODE_LENGTHS, isAddressCode, splitCode} from './addressCode';
import {normalizeIdentifier} from './identifier';

export type SearchErrorReason =
  | 'empty'
  | 'tooLong'
  | 'ambiguous'
  | 'characters'
  | 'prefix'
  | 'length'
  | 'lookAlike';

export interface SearchError {
  reason: SearchErrorReason;
  /** Well-formed codes that the user may have meant. */
  suggestions: string[];
}

export type ParsedSearchQuery = {code: string} | {error: SearchError};

const MAX_QUERY_LENGTH = 2000;
const MAX_SUGGESTION_COUNT = 3;
const SHARE_LINK_PATH = /\/a\/([a-z0-9-]+)/gi;
/** Excludes U+FEFF, which `\s` matches but which is invisible inside a word. */
const WORD_SEPARATORS = /(?:[^\S\uFEFF]|[.,:;!?()[\]<>"'“”‘’«»*_`])+/;

/** A share message ends with its link, so the last link outranks one in a label. */
function findLinkedCode(query: string): string | undefined {
  return Array.from(query.matchAll(SHARE_LINK_PATH)).pop()?.[1];
}

/**
 * Ordinary words such as "street" are well-formed codes too. Codes with a digit
 * therefore rank first, and the others count only when written in upper case.
 */
function findEmbeddedCodes(words: string[]): string[] {
  const candidates = words.filter(word =>
    isAddressCode(normalizeIdentifier(word)),
  );
  const codesWithDigit = candidates
    .map(normalizeIdentifier)
    .filter(code => /\d/.test(code));
  const upperCaseCodes = candidates
    .filter(word => word === word.toUpperCase())
    .map(normalizeIdentifier);
  return [
    ...new Set(codesWithDigit.length > 0 ? codesWithDigit : upperCaseCodes),
  ];
}

/** True for "KE7H3Q APT" and "see KE7H3Q", which also join into longer codes. */
function isCodeBesideWord(words: string[]): boolean {
  const normalizedWords = words.map(normalizeIdentifier);
  return (
    normalizedWords.some(word => isAddressCode(word) && /\d/.test(word)) &&
    normalizedWords.some(word => /^[A-Z]{3,}$/.test(word))
  );
}

function diagnoseCode(value: string): SearchError {
  if (value === '') {
    return {reason: 'empty', suggestions: []};
  }
  if (!/^[A-Z0-9]+$/.test(value)) {
    return {reason: 'characters', suggestions: []};
  }
  if (!CODE_LENGTHS.includes(value.length)) {
    return {reason: 'length', suggestions: []};
  }
  const {prefix, suffix} = splitCode(value);
  if (/\d/.test(prefix)) {
    return {reason: 'prefix', suggestions: []};
  }
  const corrected = prefix + suffix.replace(/O/g, '0').replace(/[IL]/g, '1');
  return {reason: 'lookAlike', suggestions: [corrected].filter(isAddressCode)};
}

/** Finds the code in a typed code, a share link or a pasted message. */
export function parseSearchQuery(query: string): ParsedSearchQuery {
  if (query.length > MAX_QUERY_LENGTH) {
    return {error: {reason: 'tooLong', suggestions: []}};
  }
  const words = (findLinkedCode(query) ?? query)
    .split(WORD_SEPARATORS)
    .filter(word => normalizeIdentifier(word) !== '');
  const joined = normalizeIdentifier(words.join(''));
  if (isAddressCode(joined) && !isCodeBesideWord(words)) {
    return {code: joined};
  }

  const codes = findEmbeddedCodes(words);
  if (codes.length > 1) {
    const suggestions = codes.slice(0, MAX_SUGGESTION_COUNT);
    return {error: {reason: 'ambiguous', suggestions}};
  }
  return codes[0] ? {code: codes[0]} : {error: diagnoseCode(joined)};
}
