import { diceFor, type Dice } from '../../demo/homes/dice';

/** Repeatable random draws, for tests and benchmarks. */
export interface Random extends Dice {
  /** From the standard normal distribution. */
  bell(): number;
  uuid(): string;
}

export function seededRandom(seed: number): Random {
  const dice = diceFor(seed);
  const hex = (digits: number): string =>
    dice
      .whole(0, 16 ** digits - 1)
      .toString(16)
      .padStart(digits, '0');
  return {
    ...dice,
    bell: () => Math.sqrt(-2 * Math.log(1 - dice.between(0, 1))) * Math.cos(dice.between(0, 2 * Math.PI)),
    uuid: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(8)}${hex(4)}`,
  };
}
