import en from './en.json';
import { appSource } from '../tests/support/sources';

const pathsOf = (node, prefix = '') =>
  typeof node === 'string' || Array.isArray(node)
    ? [prefix.replace(/_\w+$/, '')]
    : Object.entries(node).flatMap(([name, child]) =>
        pathsOf(child, prefix ? `${prefix}.${name}` : name),
      );

const paths = pathsOf(en);
const source = appSource();

test('every key and problem that the code names has wording', () => {
  const keys = [...source.matchAll(/\bt\('([\w.]+)'/g)].map(([, key]) => key);
  const problems = [...source.matchAll(/(?:problem: |StoreError\()'(\w+)'/g)].map(
    ([, name]) => `problem.${name}`,
  );
  expect([...keys, ...problems].filter((key) => !paths.includes(key))).toEqual([]);
});

test('no wording is left unused', () => {
  const patterns = [...source.matchAll(/\bt\(\s*`([^`]+)`/g)].map(
    ([, key]) => new RegExp(`^${key.replace(/\$\{.*?\}/g, '\\w+')}$`),
  );
  const isUsed = (path) =>
    source.includes(`'${path}'`) || patterns.some((pattern) => pattern.test(path));
  expect(paths.filter((path) => !isUsed(path))).toEqual([]);
});

test('no wording overstates privacy or approval', () => {
  expect(JSON.stringify(en)).not.toMatch(/compliant|de-identified|anonymous|approved|endorsed/i);
});
