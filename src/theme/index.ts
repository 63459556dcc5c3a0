export const colors = {
  page: '#0a0a0a',
  panel: '#131313',
  control: '#1c1c1c',
  raised: '#272727',
  hairline: '#2a2a2a',
  edge: '#6b6b6b',
  ink: '#f5f5f5',
  muted: '#a3a3a3',
  accent: '#19d3ff',
  'accent-wash': '#08262e',
  'on-accent': '#00141a',
  trouble: '#ff6b6b',
  'trouble-wash': '#2e1212',
  scrim: 'rgba(0, 0, 0, 0.72)',
} as const;

export type Color = keyof typeof colors;

/** Points. */
export const layout = { narrow: 350, column: 720, wide: 700, tall: 480 } as const;
