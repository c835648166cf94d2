import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '@/constants/theme';

import { useColors } from './useColors';

const VARIANT_CLASSES = {
  display: 'font-serif text-[44px] leading-[54px]',
  title: 'font-serif text-[32px] leading-[40px]',
  section: 'font-serif text-[21px] leading-[28px]',
  cardTitle: 'font-sans-semibold text-[18px] leading-[24px]',
  strong: 'font-sans-semibold text-[16px] leading-[22px]',
  rowTitle: 'font-sans-medium text-[16px] leading-[22px]',
  body: 'font-sans text-[16px] leading-[22px]',
  button: 'font-sans-semibold text-[15px] leading-[20px]',
  secondary: 'font-sans text-[14px] leading-[19px]',
  secondaryStrong: 'font-sans-semibold text-[14px] leading-[19px]',
  label: 'font-sans-semibold text-[12px] leading-[16px] uppercase tracking-[0.8px]',
  caption: 'font-sans text-[12px] leading-[16px]',
  captionStrong: 'font-sans-semibold text-[12px] leading-[16px]',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

const MUTED_VARIANTS: TextVariant[] = ['secondary', 'label', 'caption'];
const HEADING_VARIANTS: TextVariant[] = ['display', 'title', 'section'];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Layout only: the font and color come from `variant` and `color`. */
  className?: string;
}

export function Text({
  variant = 'body',
  color = MUTED_VARIANTS.includes(variant) ? 'foreground-muted' : 'foreground',
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  const isHeading = HEADING_VARIANTS.includes(variant);
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? 1.5 : 2}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: useColors()[color], fontVariant: ['lining-nums'] }, style]}
      {...props}
    />
  );
}
