import { typeScale } from '@/config/theme';

/** Named so that editors and Prettier treat the text as CSS. */
export const css = String.raw;

export function font(variant: keyof typeof typeScale): string {
  const { fontFamily, fontSize, lineHeight } = typeScale[variant];
  // In rem, so that the text follows the reader's own size.
  return `${fontSize / 16}rem / ${lineHeight / 16}rem ${fontFamily}, system-ui, sans-serif`;
}
