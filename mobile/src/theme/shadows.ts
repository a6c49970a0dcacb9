export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.08)' },
  hero: { boxShadow: '0 4px 8px rgba(0, 0, 0, 0.12)' },
  button: { boxShadow: '0 4px 12px rgba(13, 115, 119, 0.1)' },
  tabBar: { boxShadow: '0 -3px 8px rgba(0, 0, 0, 0.1)' },
} as const;
