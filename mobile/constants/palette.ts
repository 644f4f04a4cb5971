/** Every text colour here keeps a contrast of 4.5 on `page`, on `surface` and on its own wash. */
export const palette = {
  navy: '#0E2538',
  navyRaised: '#1D3A52',
  ocean: '#28679E',
  ink: '#1A2B4C',
  quiet: '#5A6575',
  onNavy: '#FFFFFF',
  onNavyQuiet: '#BCC9D6',

  /** For fills and for text on navy. On white, gold text is `goldInk`. */
  gold: '#D4AF37',
  goldLight: '#F0D879',
  goldInk: '#85690F',
  goldWash: '#FBF6E4',

  page: '#F8F9FA',
  surface: '#FFFFFF',
  sunken: '#EEF1F4',
  hairline: '#E9ECEF',
  outline: '#CED4DA',
  control: '#868F9B',

  link: '#0F52BA',
  linkWash: '#EAF1FB',
  error: '#DC143C',
  errorInk: '#B80F31',
  errorWash: '#FDEDF0',
  good: '#1E7147',
  goodWash: '#E8F5EE',
  warning: '#96500A',
  warningWash: '#FEF3E4',

  veil: 'rgba(14, 37, 56, 0.66)',
  overPhoto: 'rgba(14, 37, 56, 0.72)',
  clear: 'transparent',
} as const;

export const gradients = {
  gold: [palette.gold, palette.goldLight],
  navy: [palette.navy, palette.ocean],
} as const;

/** Tells people apart in avatars and on the map. Each carries white text. */
export const personColours = ['#28679E', '#1E7147', '#8A3B6E', '#96500A', '#51489E', '#0F6B73'] as const;

/** The meanings that badges and notices share. */
export const tones = {
  neutral: { ink: palette.ink, wash: palette.sunken },
  gold: { ink: palette.goldInk, wash: palette.goldWash },
  info: { ink: palette.link, wash: palette.linkWash },
  good: { ink: palette.good, wash: palette.goodWash },
  warning: { ink: palette.warning, wash: palette.warningWash },
  error: { ink: palette.errorInk, wash: palette.errorWash },
} as const;
export type Tone = keyof typeof tones;

export const mapColours = {
  water: '#CFE0EE',
  land: '#F5F3EC',
  border: '#D9D5C7',
  rail: '#C5CAD3',
  label: '#5A6575',
  shade: 'rgba(212, 175, 55, 0.32)',
  shadeEdge: '#85690F',
} as const;
