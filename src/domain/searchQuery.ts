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
 * Ordinary words such as "street" are well-formed codes too, so a word counts
 * only if it has a digit or is in upper case. One with both outranks the rest.
 */
function findEmbeddedCodes(words: string[]): string[] {
  const candidates = words
    .map(word => ({
      code: normalizeIdentifier(word),
      isUpperCase: word === word.toUpperCase(),
      hasDigit: /\d/.test(normalizeIdentifier(word)),
    }))
    .filter(word => isAddressCode(word.code))
    .filter(word => word.hasDigit || word.isUpperCase);
  const likeliest = candidates.filter(
    word => word.hasDigit && word.isUpperCase,
  );
  const selected = likeliest.length > 0 ? likeliest : candidates;
  return [...new Set(selected.map(word => word.code))];
}

/** True for "KE7H3Q APT" and "see KE7H3Q", which also join into longer codes. */
function isCodeBesideWord(codes: string[], words: string[]): boolean {
  return (
    codes.length > 0 &&
    words
      .map(normalizeIdentifier)
      .some(word => !codes.includes(word) && /^[A-Z]{3,}$/.test(word))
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
  const codes = findEmbeddedCodes(words);
  if (isAddressCode(joined) && !isCodeBesideWord(codes, words)) {
    return {code: joined};
  }

  if (codes.length > 1) {
    const suggestions = codes.slice(0, MAX_SUGGESTION_COUNT);
    return {error: {reason: 'ambiguous', suggestions}};
  }
  return codes[0] ? {code: codes[0]} : {error: diagnoseCode(joined)};
}
