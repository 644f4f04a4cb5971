export const corners = { field: 8, button: 12, card: 16, sheet: 20, pill: 999 } as const;
