/** Gaps on the 4 px grid. */
export const space = { xs: 4, sm: 8, md: 12, lg: 16, margin: 20, xl: 24, xxl: 32 } as const;

export const sizes = {
  /** The smallest thing that a thumb can hit. */
  touch: 44,
  control: 48,
  header: 60,
  cardPhoto: 200,
  /** Content stops growing here on tablets and in desktop browsers. */
  column: 680,
  dialog: 400,
} as const;
