import type { TerminologyKey } from '@toeboard/shared';
import type { TFunction } from 'i18next';

export interface Terms {
  /** The tenant's label, as in "Near miss". */
  getTerm: (key: TerminologyKey) => string;
  /** The label for the middle of a sentence, as in "near miss". Acronyms keep their case. */
  getInlineTerm: (key: TerminologyKey) => string;
}

function uncapitalizeWord(word: string): string {
  const tail = word.slice(1);
  return tail !== '' && tail === tail.toLowerCase() ? word.toLowerCase() : word;
}

export function createTerms(t: TFunction): Terms {
  // A tenant's label is plain text, even when it contains i18next syntax.
  const getTerm: Terms['getTerm'] = (key) => t(`terms.${key}`, { skipInterpolation: true });
  return {
    getTerm,
    getInlineTerm: (key) => getTerm(key).split(' ').map(uncapitalizeWord).join(' '),
  };
}
