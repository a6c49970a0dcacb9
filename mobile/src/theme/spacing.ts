export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = {
  tail: 4,
  small: 8,
  control: 12,
  card: 16,
  dialog: 20,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  /** The least height and width of anything that can be tapped. */
  touch: 44,
  button: 48,
  field: 56,
  chip: 36,
  badge: 18,
  dot: 10,
  line: 1,
  outline: 1.5,
  /** The coloured edge of an unread card. */
  edge: 4,
  tabBar: 60,
  dialog: 340,
  /** The app's width in a wide window. */
  column: 640,
  icon: { tiny: 12, small: 16, medium: 20, large: 24, huge: 32 },
  avatar: { small: 32, medium: 44, row: 48, large: 60, huge: 80 },
  disc: { small: 32, tile: 36, row: 48, dialog: 64, hero: 96 },
} as const;

export const opacity = { pressed: 0.65, disabled: 0.5 } as const;
