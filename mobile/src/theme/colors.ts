const teal = {
  50: '#E6F7F7',
  100: '#B3E8E9',
  200: '#80D9DB',
  500: '#0D7377',
  600: '#0B5F62',
  700: '#084B4D',
} as const;

const amber = {
  50: '#FFF5E6',
  100: '#FFE0B3',
  300: '#FFB84D',
  500: '#FF8F00',
  600: '#CC7200',
  700: '#995400',
  900: '#331900',
} as const;

export const colors = {
  teal,
  amber,
  brand: teal[500],
  onBrand: '#FFFFFF',

  page: '#F9FAFB',
  card: '#FFFFFF',
  sunken: '#F3F4F6',
  line: '#E5E7EB',
  lineStrong: '#D1D5DB',
  scrim: 'rgba(0, 0, 0, 0.5)',
  backdrop: '#000000',
  clear: 'transparent',

  // Each of these has a contrast of 4.5 or more on `card` and `page`.
  ink: '#111827',
  body: '#4B5563',
  muted: '#6B7280',
  red: '#B91C1C',
  green: '#047857',
  yellow: '#B45309',
  blue: '#1D4ED8',
} as const;

/** A pale fill with the text and icon colours that read on it. */
export const tones = {
  brand: { fill: teal[50], text: teal[700], icon: teal[500] },
  amber: { fill: amber[50], text: amber[700], icon: amber[700] },
  green: { fill: '#D1FAE5', text: '#065F46', icon: colors.green },
  yellow: { fill: '#FEF3C7', text: '#92400E', icon: colors.yellow },
  red: { fill: '#FEE2E2', text: '#991B1B', icon: colors.red },
  blue: { fill: '#DBEAFE', text: '#1E40AF', icon: colors.blue },
  grey: { fill: colors.sunken, text: '#374151', icon: colors.body },
} as const;
export type Tone = keyof typeof tones;
