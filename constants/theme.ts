import palette from './palette.json';

export type ColorToken = keyof typeof palette.light;
export type Colors = Record<ColorToken, string>;

/** tailwind.config.js reads the same file, so every token is also a class such as `bg-surface`. */
export const PALETTE: Record<'light' | 'dark', Colors> = palette;

export const TINTS = ['green', 'blue', 'pink', 'yellow', 'purple', 'orange'] as const;
export type Tint = (typeof TINTS)[number];

export const SOURCE_COLORS = [
  '#5B8DB8',
  '#5E9C84',
  '#8E7CC3',
  '#D97B8A',
  '#D9963F',
  '#4FA3A5',
  '#B5835A',
  '#7A8594',
] as const;

const SHARED_HOUSE_COLORS = { roof: '#6FA39B', bush: '#9DBEBB', door: '#E8A3AE', lamp: '#F2B84B' };

export const HOUSE_COLORS = {
  light: { ...SHARED_HOUSE_COLORS, wall: '#FFFFFF', window: '#C7DCE8' },
  dark: { ...SHARED_HOUSE_COLORS, wall: '#3A423E', window: '#F2B84B' },
};

export const GUTTER = 20;
export const MOTION_DURATION_MS = 200;
