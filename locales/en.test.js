import en from './en.json';
import { appSource } from '../tests/support/sources';

const getPaths = (node, prefix = '') =>
  typeof node === 'string' || Array.isArray(node)
    ? [prefix.replace(/_\w+$/, '')]
    : Object.entries(node).flatMap(([name, child]) =>
        getPaths(child, prefix ? `${prefix}.${name}` : name),
      );

const paths = getPaths(en);
const source = appSource();

test('every key and error that the code names has wording', () => {
  const keys = [...source.matchAll(/\bt\('([\w.]+)'/g)].map(([, key]) => key);
  const errors = [...source.matchAll(/(?:error: |StoreError\()'(\w+)'/g)].map(
    ([, name]) => `error.${name}`,
  );
  expect([...keys, ...errors].filter((key) => !paths.includes(key))).toEqual([]);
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
