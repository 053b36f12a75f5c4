export { colors, gradients, tones } from './colors';
export { fontFiles, fonts, type } from './type';

export const space = { xs: 4, sm: 8, row: 10, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radii = { tile: 14, row: 20, card: 28, pill: 999 };

export const sizes = { target: 44, button: 56, field: 58, bar: 64, outline: 1.5, column: 560 };

export const shadows = {
  row: '0px 5px 14px rgba(9, 43, 86, 0.045)',
  card: '0px 8px 22px rgba(9, 43, 86, 0.055)',
  toast: '0px 8px 18px rgba(9, 43, 86, 0.12)',
  button: '0px 6px 10px rgba(78, 131, 247, 0.18)',
};
