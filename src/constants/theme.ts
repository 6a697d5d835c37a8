const BACKGROUND = '#0B1A1F';

export const colors = {
  background: BACKGROUND,
  surface: '#0D2832',
  card: 'rgba(255, 255, 255, 0.05)',
  cardBorder: 'rgba(255, 255, 255, 0.08)',
  control: 'rgba(255, 255, 255, 0.08)',
  controlBorder: 'rgba(255, 255, 255, 0.12)',
  key: 'rgba(255, 255, 255, 0.1)',
  dimKey: 'rgba(255, 255, 255, 0.025)',
  backdrop: 'rgba(0, 0, 0, 0.68)',
  transparent: 'transparent',

  accent: '#14B8A6',
  accentText: '#2DD4BF',
  accentHairline: 'rgba(20, 184, 166, 0.2)',
  accentFill: 'rgba(20, 184, 166, 0.12)',
  accentBorder: 'rgba(20, 184, 166, 0.3)',

  text: '#FFFFFF',
  secondaryText: '#B4E4DD',
  quietText: '#9CA3AF',
  onAccent: BACKGROUND,

  palta: '#F59E0B',
  ai: '#7C3AED',
  aiText: '#A78BFA',
  surmalika: '#60A5FA',
  sam: '#FBBF24',
  pass: '#34D399',
  fail: '#F87171',
  /** Lighter than `fail`, which is under 4.5:1 on a tinted surface. */
  failText: '#FCA5A5',

  matraLine: 'rgba(255, 255, 255, 0.07)',
  vibhagLine: 'rgba(180, 228, 221, 0.45)',
  selection: 'rgba(255, 255, 255, 0.16)',
  playhead: 'rgba(20, 184, 166, 0.36)',
} as const;

export const PHRASE_COLORS = ['#2DD4BF', '#60A5FA', '#A78BFA'] as const;

export const spacing = {
  hair: 4,
  small: 8,
  medium: 12,
  card: 16,
  notation: 16,
  gutter: 20,
} as const;
export const radii = { badge: 8, key: 12, card: 16, modeCard: 20, sheet: 24, round: 999 } as const;

export const TOUCH_TARGET = 44;
export const MAX_COLUMN_WIDTH = 560;
export const NARROW_WINDOW_WIDTH = 360;

export const SPRING = { stiffness: 230, damping: 25, mass: 1 } as const;
export const TRANSITION_MS = 220;

/** `hexColor` is #RRGGBB. */
export function applyAlpha(hexColor: string, alpha: number): string {
  return (
    hexColor +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
