/** Free of React Native imports, so that the artwork scripts and the app config can read it. */
export const colors = {
  accent: '#06B6D4',
  accentTint: '#F0F9FF',
  action: '#0E7490',
  text: '#1F2937',
  label: '#374151',
  secondary: '#6B7280',
  secondaryOnInset: '#4B5563',
  onAction: '#FFFFFF',
  page: '#F9FAFB',
  card: '#FFFFFF',
  inset: '#F3F4F6',
  border: '#E5E7EB',
  inputBorder: '#D1D5DB',
  good: '#047857',
  goodTint: '#ECFDF5',
  warning: '#B45309',
  warningTint: '#FFFBEB',
  error: '#DC2626',
  errorTint: '#FFF7F7',
  rider: '#2563EB',
  muted: '#838B98',
  scrim: 'rgba(17, 24, 39, 0.5)',
  shadow: 'rgba(0, 0, 0, 0.06)',
  raisedShadow: 'rgba(0, 0, 0, 0.1)',
} as const;

export type ColorName = keyof typeof colors;
