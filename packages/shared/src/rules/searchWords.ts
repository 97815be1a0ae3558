// These two keep a record's words within the size limits of a PostgreSQL tsvector.
const MAX_TEXT_LENGTH = 50_000;
const MAX_WORD_LENGTH = 64;

const NGRAM_LENGTH = 3;

/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel marks, and variation selectors. */
const IGNORED_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\ufe00-\ufe0f]/g;

/** Unicode does not decompose these. */
const PLAIN_FORM_BY_CHARACTER: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};
const UNDECOMPOSED_CHARACTERS = new RegExp(Object.keys(PLAIN_FORM_BY_CHARACTER).join('|'), 'g');

// A word is a run of letters and digits, or one symbol such as an emoji.
const SEPARATORS = /[^\p{L}\p{M}\p{N}\p{So} ]+/gu;
const SYMBOLS = /\p{So}/gu;

const ASCII_TEXT = /^[\t\n\r -~]*$/;

/** Thai and Lao, Myanmar, Khmer, kana and Han, which are written without spaces. */
const UNSPACED_RUNS =
  /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005\u3040-\u30ff\u3400-\u9fff\u{20000}-\u{323af}]+/gu;

function normalizeText(text: string): string {
  if (ASCII_TEXT.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(UNDECOMPOSED_CHARACTERS, (letter) => PLAIN_FORM_BY_CHARACTER[letter] ?? letter)
    .normalize('NFC');
}

function truncateWord(word: string): string {
  return word.length <= MAX_WORD_LENGTH ? word : [...word].slice(0, MAX_WORD_LENGTH).join('');
}

/** In a script without spaces a word can begin at any character, so each one starts an n-gram. */
function formatNgrams(run: string): string {
  const characters = [...run];
  const ngrams = characters.map((_, index) =>
    characters.slice(index, index + NGRAM_LENGTH).join(''),
  );
  return ` ${ngrams.join(' ')} `;
}

/** The words of `text`, each after a space, in lower case and without accents or punctuation. */
export function formatWords(text: string): string {
  const words = normalizeText(text)
    .slice(0, MAX_TEXT_LENGTH)
    .replace(SEPARATORS, ' ')
    .replace(SYMBOLS, ' $& ')
    .replace(UNSPACED_RUNS, formatNgrams);
  return ` ${words}`;
}

/** The distinct terms of a string from `formatWords` or `formatRecordTerms`. */
export function splitTerms(terms: string): string[] {
  return [...new Set(terms.split(' ').filter(Boolean).map(truncateWord))];
}

export function splitWords(text: string): string[] {
  return splitTerms(formatWords(text));
}

/** Searches a string from `formatWords` or `formatRecordTerms` without the cost of splitting it. */
export function hasTermWithPrefix(terms: string, prefix: string): boolean {
  return terms.includes(` ${prefix}`);
}
