import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '@/constants/theme';

import { useColors } from './useColors';

const VARIANT_CLASSES = {
  display: 'font-heading text-[44px] leading-[54px]',
  title: 'font-heading text-[32px] leading-[40px]',
  longTitle: 'font-heading text-[24px] leading-[31px]',
  section: 'font-heading text-[21px] leading-[28px]',
  cardTitle: 'font-body-semibold text-[18px] leading-[24px]',
  strong: 'font-body-semibold text-[16px] leading-[22px]',
  rowTitle: 'font-body-medium text-[16px] leading-[22px]',
  body: 'font-body text-[16px] leading-[22px]',
  button: 'font-body-semibold text-[15px] leading-[20px]',
  secondary: 'font-body text-[14px] leading-[19px]',
  secondaryStrong: 'font-body-semibold text-[14px] leading-[19px]',
  label: 'font-body-semibold text-[12px] leading-[16px] uppercase tracking-[0.8px]',
  caption: 'font-body text-[12px] leading-[16px]',
  captionStrong: 'font-body-semibold text-[12px] leading-[16px]',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

const MUTED_VARIANTS: TextVariant[] = ['secondary', 'label', 'caption'];
const HEADING_VARIANTS: TextVariant[] = ['display', 'title', 'longTitle', 'section'];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Layout only: the font and color come from `variant` and `color`. */
  className?: string;
  ref?: Ref<NativeText>;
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
