export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { sm: 4, md: 8, lg: 12, xl: 16, pill: 999 } as const;

export const stroke = { thin: 1, thick: 2 } as const;

export const iconSize = { sm: 18, md: 22, lg: 28, xl: 40 } as const;

export const size = {
  /** The least that a thumb can hit. */
  target: 44,
  /** For what is tapped on the move: script buttons and a sheet's actions. */
  mainTarget: 56,
  field: 52,
  textArea: 148,
  /** Kept clear under a focused field, for its quick picks or its error, and a row of buttons. */
  keyboardClearance: 128,
  tabBar: 58,
  dialog: 400,
  /** On a wider window the app is a centred column. */
  column: 520,
} as const;

/** Below this width, six tab labels need a smaller size to stay whole. */
export const NARROW_WIDTH = 360;

/** Two taps this close together are one gesture. */
export const DOUBLE_TAP_MS = 350;
