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

const shortForm = (word: string): string => SHORT_FORMS.get(word) ?? word;

/** The other ways of writing a word: "saint" for "st", and "st" for "saint". */
export const formsOf = (word: string): string[] =>
  [...SHORT_FORMS].flatMap(([long, short]) =>
    word === long ? [short] : word === short && !long.startsWith(word) ? [long] : [],
  );

/** Spaces and "the" go too, so that "U.C.L." meets "UCL" and "St.Albans" meets "Saint Albans". */
export const keyOfWords = (words: string[]): string =>
  words.reduce((key, word) => (word === 'the' ? key : key + shortForm(word)), '');

export const nameKey = (text: string): string => keyOfWords(plainWords(text));
