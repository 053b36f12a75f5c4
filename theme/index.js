export { colors, gradients, tones } from './colors';
export { radii, shadows, sizes, space } from './metrics';
export { fonts, type } from './type';
