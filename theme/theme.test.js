import { readFileSync } from 'node:fs';

import * as theme from '.';
import { fontFiles } from './type';
import { appSource } from '../tests/support/sources';

const tokens = { ...theme };
const { colors, gradients, tones, type } = tokens;

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}
const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

test('every token that the code names exists', () => {
  const uses = [
    ...appSource().matchAll(
      /\b(colors|gradients|tones|radii|shadows|sizes|space|fonts|type)\.(\w+)/g,
    ),
  ];
  expect(uses.length).toBeGreaterThan(100);
  expect(
    uses.filter(([, group, name]) => tokens[group][name] === undefined).map(([use]) => use),
  ).toEqual([]);
});

test('every text style has a bundled font and is at least 12 pt', () => {
  for (const { fontFamily, fontSize } of Object.values(type)) {
    expect(Object.keys(fontFiles)).toContain(fontFamily);
    expect(fontSize).toBeGreaterThanOrEqual(12);
  }
});

test('every text pair passes WCAG AA, and outlines reach 3', () => {
  const grounds = [
    colors.page,
    colors.card,
    colors.tile,
    colors.selected,
    ...Object.values(tones).map(({ tint }) => tint),
  ];
  const pairs = [
    ...[colors.text, colors.secondary, colors.accent, colors.accentStrong].flatMap((ink) =>
      grounds.map((ground) => [ink, ground]),
    ),
    ...Object.values(tones).flatMap(({ text, tint }) =>
      [tint, colors.card, colors.page].map((ground) => [text, ground]),
    ),
    ...[...gradients.primary, ...gradients.danger].map((ground) => [colors.onFill, ground]),
  ];
  expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
  expect(contrast(colors.outline, colors.page)).toBeGreaterThanOrEqual(3);
});

test('no font that draws an MRN has contextual alternates', () => {
  for (const name of [tokens.fonts.medium, tokens.fonts.semiBold, tokens.fonts.bold])
    expect(readFileSync(`assets/fonts/${name}.ttf`).includes('calt')).toBe(false);
});
