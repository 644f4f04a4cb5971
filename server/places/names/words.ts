const SHORT_FORMS = new Map([
  ['saint', 'st'],
  ['street', 'st'],
  ['road', 'rd'],
  ['uni', 'university'],
]);

/** A name's words, without case, accents, apostrophes or punctuation. */
export function plainWords(text: string): string[] {
  const lower = text.toLowerCase();
  const bare = /[^ -~]/.test(lower) ? lower.normalize('NFKD').replace(/[\p{M}‘’ʼ]/gu, '') : lower;
  return (
    bare
      .replace(/['`]/g, '')
      .replaceAll('&', ' and ')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

export const shortForm = (word: string): string => SHORT_FORMS.get(word) ?? word;

/** Spaces and "the" go too, so that "U.C.L." meets "UCL" and "St.Albans" meets "Saint Albans". */
export const keyOfWords = (words: string[]): string =>
  words.reduce((key, word) => (word === 'the' ? key : key + shortForm(word)), '');

export const nameKey = (text: string): string => keyOfWords(plainWords(text));
