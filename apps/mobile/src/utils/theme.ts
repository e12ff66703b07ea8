import type Ionicons from '@expo/vector-icons/Ionicons';

const light = {
  background: '#FFFFFF',
  surface: '#F3F4F6',
  text: '#1F2937',
  secondaryText: '#4B5563',
  accent: '#1B5394',
  onAccent: '#FFFFFF',
  /** Behind the current row, a pressed control and icon tiles. */
  tint: '#D9E5F4',
  divider: '#E5E7EB',
  outline: '#6B7280',
  error: '#991B1B',
  success: '#065F46',
  scrim: '#000000B3',
};

export type Palette = typeof light;

const dark: Palette = {
  background: '#111827',
  surface: '#1F2937',
  text: '#F9FAFB',
  secondaryText: '#D1D5DB',
  accent: '#93C5FD',
  onAccent: '#111827',
  tint: '#263C5A',
  divider: '#374151',
  outline: '#9CA3AF',
  error: '#FCA5A5',
  success: '#6EE7B7',
  scrim: '#000000B3',
};

export const PALETTES = { light, dark };

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const RADIUS = { sm: 4, md: 8, lg: 12, xl: 16, round: 999 } as const;
export const TYPE = { caption: 14, body: 16, lead: 18, heading: 20, title: 24, display: 32 } as const;

/** The least width and height of anything that can be pressed. */
export const TARGET = 48;

/** Centres content and keeps its lines readable on a tablet. */
export const COLUMN = { width: '100%', maxWidth: 600, alignSelf: 'center' } as const;

/** Above this text scale, ornaments give their room to the words. */
export const LARGE_TEXT = 1.3;

export type IconName = keyof typeof Ionicons.glyphMap;
