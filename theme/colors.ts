const light = {
  page: '#F9FAFB',
  surface: '#FFFFFF',
  well: '#F3F4F6',
  border: '#E5E7EB',
  outline: '#8B93A1',
  ink: '#1F2937',
  muted: '#565E6C',
  /** The bright brand green, for bars, borders and discs. Text uses `green` or sits on `action`. */
  brand: '#5BC236',
  brandTint: '#E6F6E1',
  action: '#2F8418',
  danger: '#D00018',
  onAction: '#FFFFFF',
  green: '#166F34',
  greenFill: '#DCFCE7',
  red: '#B91C1C',
  redFill: '#FEE2E2',
  amber: '#9A4508',
  amberFill: '#FEF3C7',
  blue: '#1E40AF',
  blueFill: '#EFF6FF',
  berry: '#86198F',
  berryFill: '#FAE8FF',
  heart: '#F0283C',
  star: '#D97706',
  flame: '#FFD200',
  white: '#FFFFFF',
  /** For text on bright gradients, and QR codes, in either theme. */
  night: '#1F2937',
  glass: 'rgba(0, 0, 0, 0.18)',
  frost: 'rgba(255, 255, 255, 0.35)',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

const dark: typeof light = {
  ...light,
  page: '#0F151C',
  surface: '#1A222C',
  well: '#26303C',
  border: '#313C4A',
  outline: '#748092',
  ink: '#F1F5F9',
  muted: '#AAB4C2',
  brandTint: '#1E3620',
  action: '#5BC236',
  danger: '#FF7B84',
  onAction: '#0F151C',
  green: '#86E39C',
  greenFill: '#14331F',
  red: '#FCA5A5',
  redFill: '#3E1A1E',
  amber: '#FCD34D',
  amberFill: '#3A2C0E',
  blue: '#A5C8FF',
  blueFill: '#16263F',
  berry: '#F0ABFC',
  berryFill: '#36193D',
  heart: '#FF5C6C',
  star: '#FBBF24',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const palettes = { light, dark };

export const gradients = {
  brand: ['#4ED968', '#28B9D6'],
  /** The brand gradient, deep enough for white text. */
  deep: ['#15803D', '#0E7490'],
  amber: ['#FF9500', '#FFCC00'],
  berry: ['#9C27B0', '#E91E63'],
  gold: ['#FFD200', '#F7971E'],
  coral: ['#FF9966', '#FF5E62'],
  indigo: ['#4F8BEA', '#8E2DE2'],
  silver: ['#C4CAD3', '#7C8796'],
  bronze: ['#DDA15E', '#A0592A'],
} as const;

export type ColorName = keyof typeof light;
export type GradientName = keyof typeof gradients;

/** A text colour that has a matching pastel, named `<tone>Fill`. */
export type Tone = 'green' | 'red' | 'amber' | 'blue' | 'berry';
