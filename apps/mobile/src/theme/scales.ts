export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = {
  field: 12,
  row: 14,
  button: 16,
  card: 22,
  sheet: 24,
  pill: 999,
} as const;

export const borderWidths = { thin: 1, outline: 1.5, ring: 2, bar: 3 } as const;

export const iconSizes = { sm: 16, md: 18, lg: 22, xl: 32 } as const;

export const sizes = {
  touchTarget: 44,
  roundButton: 34,
  field: 48,
  button: 48,
  segment: 38,
  header: 52,
  raisedEdge: 4,
  raisedTravel: 3,
  stateRing: 84,
  sheetHandleWidth: 38,
  sheetHandleHeight: 4,
  dialog: 380,
  sidePanel: 360,
  readingColumn: 680,
  wideColumn: 1080,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

export const durations = {
  press: 70,
  fade: 160,
  entrance: 320,
  cardExit: 300,
  countUp: 900,
  searchDebounce: 40,
  skeletonDelay: 180,
  toast: 3600,
  undoToast: 4000,
} as const;
