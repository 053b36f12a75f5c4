/** Divides two integers and rounds half away from zero, free of floating-point ties and of -0. */
export function roundedRatio(numerator, denominator) {
  const size = Math.floor((2 * Math.abs(numerator) + denominator) / (2 * denominator));
  return numerator < 0 && size > 0 ? -size : size;
}
