import type { MantineColorsTuple } from '@mantine/core';

/** Each tone is a Mantine colour name, as in `<Badge color="success">` or `<Text c="danger">`. */
export const TONES = [
  'brand',
  'success',
  'warning',
  'danger',
  'blue',
  'violet',
  'neutral',
] as const;
export type Tone = (typeof TONES)[number];

export interface Palette {
  tones: Record<Tone, { color: string; tint: string }>;
  /** Each becomes the CSS variable `--ramal-<key>`. */
  variables: Record<string, string>;
}

export const LIGHT_PALETTE: Palette = {
  tones: {
    brand: { color: '#0C4A5E', tint: '#E3EFF3' },
    success: { color: '#0B7548', tint: '#E2F5EB' },
    warning: { color: '#8F5400', tint: '#FFF2D6' },
    danger: { color: '#B92A24', tint: '#FDE9E7' },
    blue: { color: '#2459C9', tint: '#E7EFFD' },
    violet: { color: '#7B38C4', tint: '#F2EAFC' },
    neutral: { color: '#566970', tint: '#F3F6F7' },
  },
  variables: {
    hero: '#0C4A5E',
    'on-hero': '#FFFFFF',
    'on-hero-muted': '#C2DCE5',
    'on-filled': '#FFFFFF',
    accent: '#FFCB2F',
    card: '#FFFFFF',
    panel: '#F3F6F7',
    hairline: '#E1E8EB',
    'field-border': '#7F939B',
    'chart-bar': '#5B93A6',
    'chart-highlight': '#F2B705',
  },
};

export const DARK_PALETTE: Palette = {
  tones: {
    brand: { color: '#8AD3EA', tint: '#15343F' },
    success: { color: '#62D9A0', tint: '#123527' },
    warning: { color: '#FFC566', tint: '#3A2B0E' },
    danger: { color: '#FF948C', tint: '#401B19' },
    blue: { color: '#94B8FF', tint: '#182A4B' },
    violet: { color: '#CDA6F7', tint: '#2E1F45' },
    neutral: { color: '#9DB1B9', tint: '#1A2D35' },
  },
  variables: {
    ...LIGHT_PALETTE.variables,
    hero: '#0F5167',
    'on-filled': '#0C171C',
    card: '#13232A',
    panel: '#1A2D35',
    hairline: '#263C45',
    'field-border': '#627A84',
    'chart-highlight': '#FFCB2F',
  },
};

/** Mantine takes borders, hover states and muted text from these two scales. */
// prettier-ignore
export const GRAY_SCALE: MantineColorsTuple = [
  '#F3F6F7', '#F3F6F7', '#E7EDEF', '#E1E8EB', '#7F939B',
  '#65787F', '#566970', '#3F525A', '#283A42', '#12222A',
];
// prettier-ignore
export const DARK_SCALE: MantineColorsTuple = [
  '#EEF4F6', '#C5D3D8', '#9DB1B9', '#8AA0A9', '#263C45',
  '#1A2D35', '#13232A', '#0C171C', '#091216', '#060D10',
];
