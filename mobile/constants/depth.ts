export const depth = {
  card: { boxShadow: '0 1px 2px rgba(14, 37, 56, 0.06), 0 4px 12px rgba(14, 37, 56, 0.06)' },
  floating: { boxShadow: '0 4px 16px rgba(14, 37, 56, 0.22)' },
} as const;
