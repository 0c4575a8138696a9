import {
  colorsTuple,
  createTheme,
  defaultVariantColorsResolver,
  type CSSVariablesResolver,
  type VariantColorsResolver,
} from '@mantine/core';
import {
  DARK_PALETTE,
  DARK_SCALE,
  GRAY_SCALE,
  LIGHT_PALETTE,
  TONES,
  type Palette,
} from './colors';

function getHoverColor(color: string): string {
  return `color-mix(in srgb, ${color} 92%, var(--mantine-color-text))`;
}

function createVariables({
  tones,
  variables,
}: Palette): Record<string, string> {
  const toneEntries = Object.entries(tones).flatMap(([tone, { color, tint }]) =>
    Object.entries({
      text: color,
      filled: color,
      'filled-hover': `color-mix(in srgb, ${color} 90%, ${tint})`,
      light: tint,
      'light-hover': getHoverColor(tint),
      'light-color': color,
      outline: color,
      'outline-hover': tint,
    }).map(([suffix, value]) => [`--mantine-color-${tone}-${suffix}`, value]),
  );
  const ownEntries = Object.entries(variables).map(([name, value]) => [
    `--ramal-${name}`,
    value,
  ]);
  return {
    ...Object.fromEntries([...toneEntries, ...ownEntries]),
    '--mantine-color-anchor': tones.brand.color,
    '--mantine-color-error': tones.danger.color,
    '--mantine-primary-color-contrast': 'var(--ramal-on-filled)',
  };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: createVariables(LIGHT_PALETTE),
  dark: createVariables(DARK_PALETTE),
});

/** Filled controls are pale in the dark theme, so their text cannot be Mantine's fixed white. */
const resolveVariantColors: VariantColorsResolver = input => ({
  ...defaultVariantColorsResolver(input),
  ...(input.variant === 'filled' && { color: 'var(--ramal-on-filled)' }),
});

const FONT_FAMILY = 'Inter, system-ui, sans-serif';
const OVERLAY_PROPS = { color: DARK_SCALE[9], backgroundOpacity: 0.6 };

export const theme = createTheme({
  colors: {
    ...Object.fromEntries(
      TONES.map(tone => [tone, colorsTuple(LIGHT_PALETTE.tones[tone].color)]),
    ),
    gray: GRAY_SCALE,
    dark: DARK_SCALE,
  },
  primaryColor: 'brand',
  black: GRAY_SCALE[9],
  variantColorResolver: resolveVariantColors,
  fontFamily: FONT_FAMILY,
  fontSizes: {
    xs: '0.8125rem',
    sm: '0.875rem',
    md: '0.9375rem',
    lg: '1rem',
    xl: '1.25rem',
  },
  fontWeights: { medium: '600' },
  headings: {
    fontFamily: FONT_FAMILY,
    sizes: {
      h1: { fontSize: '1.625rem', lineHeight: '1.25' },
      h2: { fontSize: '1rem', lineHeight: '1.5' },
      h3: { fontSize: '0.9375rem', lineHeight: '1.5' },
    },
  },
  spacing: {
    xs: '0.5rem',
    sm: '0.75rem',
    md: '1rem',
    lg: '1.5rem',
    xl: '2rem',
  },
  radius: {
    xs: '0.25rem',
    sm: '0.375rem',
    md: '0.75rem',
    lg: '1rem',
    xl: '1.5rem',
  },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Anchor: { defaultProps: { fw: 600, fz: 'sm' } },
    Badge: { defaultProps: { variant: 'light', radius: 'sm' } },
    Button: { defaultProps: { variant: 'filled' } },
    Drawer: {
      defaultProps: {
        position: 'right',
        padding: 'lg',
        overlayProps: OVERLAY_PROPS,
      },
    },
    InputWrapper: {
      defaultProps: {
        inputWrapperOrder: ['label', 'input', 'error', 'description'],
      },
    },
    Menu: {
      defaultProps: {
        shadow: 'md',
        position: 'bottom-end',
        withInitialFocusPlaceholder: false,
      },
    },
    Modal: {
      defaultProps: {
        centered: true,
        radius: 'lg',
        padding: 'lg',
        overlayProps: OVERLAY_PROPS,
      },
    },
    Select: { defaultProps: { comboboxProps: { shadow: 'md' } } },
    Table: { defaultProps: { verticalSpacing: 10, horizontalSpacing: 'xs' } },
    ThemeIcon: { defaultProps: { variant: 'light', size: 44 } },
  },
});
