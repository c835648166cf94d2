import type { ColorToken, Tint } from '@/constants/theme';

export const TINT_BACKGROUNDS: Record<Tint, string> = {
  green: 'bg-tint-green',
  blue: 'bg-tint-blue',
  pink: 'bg-tint-pink',
  yellow: 'bg-tint-yellow',
  purple: 'bg-tint-purple',
  orange: 'bg-tint-orange',
};

export function getTintForeground(tint: Tint): ColorToken {
  return `tint-${tint}-foreground`;
}
