const BRITISH_NUMBERS = new Intl.NumberFormat('en-GB');

/** "1,800". */
export const grouped = (value: number): string => BRITISH_NUMBERS.format(value);

/** "1 home", "1,204 homes". */
export const countOf = (count: number, singular: string, plural = `${singular}s`): string =>
  `${grouped(count)} ${count === 1 ? singular : plural}`;

/** "Ana", "Ana and Ben", "Ana, Ben and Cy". */
export const listOf = (words: readonly string[]): string =>
  words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words[words.length - 1]}`;

/** "Pets allowed", from "pets allowed". */
export const sentenceCase = (words: string): string => words.charAt(0).toUpperCase() + words.slice(1);
