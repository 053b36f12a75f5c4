export const colors = {
  page: '#EBF4FF',
  card: '#FFFFFF',
  tile: '#F5FAFF',
  selected: '#F3F7FF',
  divider: '#E3E9F3',
  outline: '#7B8BAD',
  backdrop: 'rgba(0, 0, 0, 0.42)',
  text: '#092B56',
  secondary: '#586786',
  onFill: '#FFFFFF',
  accent: '#2B5FD4',
  accentStrong: '#2450B8',
  accentSoft: '#DCE8FF',
  ink: '#000000',
};

export const gradients = {
  primary: ['#3A6DE0', '#2B5FD4'],
  danger: ['#CF3F4A', '#B92F3A'],
  disabled: [colors.accentSoft, colors.accentSoft],
};

/** A status never rests on colour alone: each has an icon, and is shown with a word. */
export const tones = {
  green: { text: '#23704A', tint: '#DDF2E7', icon: 'checkmark-circle-outline' },
  amber: { text: '#8A5A00', tint: '#FFF3C9', icon: 'warning-outline' },
  red: { text: '#B92F3A', tint: '#FDEEEE', icon: 'alert-circle-outline' },
  neutral: { text: colors.accent, tint: colors.accentSoft, icon: 'information-circle-outline' },
};
