import escapeHtml from 'escape-html';

import { joinParts } from './quantities';
import { formatAlert } from './weights';
import { colors, fonts, tones } from '../theme';

/** In CSS pixels. WebKit fits least: about 744 across an A4 page and 980 down a Letter page. */
export const PAGE = { width: 740, height: 975 };

/** Height over width of the chart image. */
export const CHART_SHAPE = 0.75;

const ROOMY_UP_TO_ROWS = 10;

const STYLE = `
@page { margin: 0 }
* { box-sizing: border-box; margin: 0; padding: 0 }
html { -webkit-text-size-adjust: none }
body { width: 690px; margin: 0 auto; padding-top: 22px; font: 12px/15px ${fonts.print}; color: ${colors.text} }
header { display: flex; justify-content: space-between; align-items: baseline; gap: 12px; padding-bottom: 6px; border-bottom: 2px solid }
h1, header p { font-size: 15px; line-height: 20px; font-weight: bold }
h1 { white-space: nowrap }
header p { font-size: 14px; white-space: nowrap }
h2 { font-size: 12px; line-height: 16px }
.alerts { margin-top: 6px; padding: 3px 6px; border: 1.5px solid; border-radius: 4px }
.columns { display: flex; gap: 12px }
.columns > * { flex: 1; min-width: 0 }
.columns > :first-child { flex: 0 0 366px }
section { margin-top: 8px }
img { display: block; height: 270px }
dl { display: grid; grid-template-columns: 76px 1fr; gap: 5px 6px; font-size: 11px; line-height: 14px }
dt, small, th, .note, footer { color: ${colors.secondary} }
dd { white-space: pre-line }
table { width: 100%; border-collapse: collapse; font-size: 9.5px; line-height: 13px }
th, td { padding: 2px 3px 2px 0; text-align: left; vertical-align: top; white-space: nowrap; border-top: 0.5px solid ${colors.outline} }
small { display: block; font-size: 9px }
.total td { border-top: 0; padding-top: 0; font-size: 8.5px; white-space: normal }
.total span, small.amber, .dense td .amber { font-weight: normal }
.dense table { font-size: 9px; line-height: 10px }
.dense td { padding-top: 0; padding-bottom: 0 }
.dense img { height: 222px }
.dense dl, .dense .alerts { gap: 1px 6px; font-size: 10px; line-height: 12px }
.amber { font-weight: bold; color: ${tones.amber.text} }
.red { font-weight: bold; color: ${tones.red.text} }
.green { color: ${tones.green.text} }
.note, footer { font-size: 9px; line-height: 11px; margin-top: 2px }
footer { margin-top: 8px; padding-top: 4px; border-top: 1px solid }
`;

// Text becomes markup only through these two, which escape it.
const formatAttributes = (attributes) =>
  Object.entries(attributes)
    .filter(([, value]) => value)
    .map(([name, value]) => ` ${name}="${escapeHtml(value)}"`)
    .join('');
const text = (tag, content, className) =>
  content ? `<${tag}${formatAttributes({ class: className })}>${escapeHtml(content)}</${tag}>` : '';
const box = (tag, children, className) =>
  `<${tag}${formatAttributes({ class: className })}>${children.join('')}</${tag}>`;

const cellHtml = ({ main, tone, sub, subTone }) =>
  box('td', [text('span', main, tone), text('small', sub, subTone)]);

function rowHtml({ cells, total }) {
  const row = box('tr', cells.map(cellHtml));
  if (!total) return row;
  const cell = `<td colspan="${cells.length}">${text('span', total.text, total.tone)}</td>`;
  return row + box('tr', [cell], 'total');
}

function tableHtml({ title, columns, rows, notes }) {
  const headings = columns.map((column) => text('th', column));
  const parts = [box('thead', [box('tr', headings)]), box('tbody', rows.map(rowHtml))];
  return box('section', [
    text('h2', title),
    rows.length > 0 ? box('table', parts) : '',
    ...notes.map((note) => text('p', note, 'note')),
  ]);
}

/** The one-page summary. `chartImage` is a data URI. */
export function buildSummaryHtml({ title, mrn, alerts, facts, chart, tables, footer }, chartImage) {
  const isDense = tables.some(({ rows }) => rows.length > ROOMY_UP_TO_ROWS);
  const [weights, feeds] = tables.map(tableHtml);
  const image = `<img${formatAttributes({ src: chartImage, alt: chart.title })}>`;
  const checks = alerts.filter(({ detail }) => !detail).map(formatAlert);
  const alertLines = [
    ...alerts.filter(({ detail }) => detail).map(formatAlert),
    joinParts(...checks),
  ];
  const factList = facts.map(({ label, value }) => text('dt', label) + text('dd', value));
  const left = [
    box('section', [text('h2', chart.title), image, text('p', chart.notes.join(' '), 'note')]),
    weights,
  ];
  const right = [box('section', [box('dl', factList)]), feeds];
  const main = [
    box('header', [text('h1', title), text('p', mrn)]),
    alerts.length > 0
      ? box(
          'div',
          alertLines.map((line) => text('p', line)),
          'alerts amber',
        )
      : '',
    box('div', [box('div', left), box('div', right)], 'columns'),
    box(
      'footer',
      footer.map((line) => text('p', line)),
    ),
  ];
  const head = `<meta charset="utf-8">${text('title', title)}<style>${STYLE}</style>`;
  const body = box('body', [box('main', main)], isDense && 'dense');
  return `<!doctype html><html lang="en"><head>${head}</head>${body}</html>`;
}
