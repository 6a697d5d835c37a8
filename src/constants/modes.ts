import { colors } from './theme';

export const MODE_APPEARANCE = {
  expert: {
    name: 'Expert',
    tagline: 'Write note by note',
    icon: 'grid',
    fill: colors.accent,
    onFill: colors.onAccent,
    tint: colors.accent,
  },
  palta: {
    name: 'Palta',
    tagline: 'Practise patterns in a raag',
    icon: 'repeat',
    fill: colors.palta,
    onFill: colors.onAccent,
    tint: colors.sam,
  },
  ai: {
    name: 'AI',
    tagline: 'Get ideas that land on sam',
    icon: 'sparkles',
    fill: colors.ai,
    onFill: colors.text,
    tint: colors.aiText,
  },
} as const;
