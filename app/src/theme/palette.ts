export const palette = {
  brand: '#3A2986',
  brandPressed: '#2A1D64',
  brandSelected: '#F5F3FB',
  brandTint: '#ECE8F7',
  brandBorder: '#DCD5F0',
  page: '#F8F8FC',
  card: '#FFFFFF',
  recess: '#F2F2F7',
  border: '#E8E8EE',
  fieldBorder: '#8E8E9A',
  text: '#151515',
  textSecondary: '#666666',
  textInverse: '#FFFFFF',
  scrim: '#0F172A73',
  capsule: '#181528',
  success: '#15803D',
  successTint: '#DCFCE7',
  warning: '#78350F',
  warningTint: '#FEF3C7',
  danger: '#7F1D1D',
  dangerTint: '#FEE2E2',
  dangerSolid: '#DC2626',
  info: '#1E40AF',
  infoTint: '#DBEAFE',
  analogue: '#115E59',
  analogueTint: '#CCFBF1',
  star: '#F59E0B',
  transparent: 'transparent',
} as const;

export type PaletteColor = keyof typeof palette;

/** A text colour that has a matching background, named `${tone}Tint`. */
export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'info' | 'analogue';

export function getToneBackground(tone: Tone): string {
  return palette[`${tone}Tint`];
}

export const gradients = {
  header: ['#431EAF', '#5223C7', '#6933DC'],
  cart: ['#6933DC', '#431EAF'],
  pageFade: ['#F8F8FC00', '#F8F8FC'],
} as const;
