export const fontFamily = { regular: 'Inter-Regular', semibold: 'Inter-SemiBold' } as const;

export const fontFiles: Record<string, number> = {
  [fontFamily.regular]: require('@/assets/fonts/Inter-Regular.ttf'),
  [fontFamily.semibold]: require('@/assets/fonts/Inter-SemiBold.ttf'),
};

export const typeScale = {
  title: { fontFamily: fontFamily.semibold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fontFamily.semibold, fontSize: 19, lineHeight: 26 },
  message: { fontFamily: fontFamily.regular, fontSize: 18, lineHeight: 27 },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fontFamily.semibold, fontSize: 16, lineHeight: 22 },
  help: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamily.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamily.semibold, fontSize: 11, lineHeight: 14 },
  tab: { fontFamily: fontFamily.regular, fontSize: 11, lineHeight: 14 },
  narrowTab: { fontFamily: fontFamily.regular, fontSize: 10, lineHeight: 14, letterSpacing: -0.2 },
} as const;

export type TextVariant = keyof typeof typeScale;

/** Paper stops a field's text at 150% of its size unless told otherwise. */
export const MAX_FIELD_TEXT_SCALE = 2;

/** A page's title is pinned and already large. Any larger, it would crowd out the page. */
export const MAX_TITLE_SCALE = 1.4;
