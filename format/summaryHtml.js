import escapeHtml from 'escape-html';

import { joinParts } from './quantities';
import { BODY_WIDTH, getSummaryLayout } from './summaryLayout';
import { colors, fonts, tones } from '../theme';

const buildStyle = ({ density: { row, text }, omitsPounds, chartSize }) => `
@page { margin: 0 }
* { box-sizing: border-box; margin: 0; padding: 0 }
html { -webkit-text-size-adjust: none }
body { width: ${BODY_WIDTH}px; margin: 0 auto; padding-top: 22px; font: ${text.font}px/${text.line}px ${fonts.print}; color: ${colors.text} }
header { padding-bottom: 4px; border-bottom: 2px solid }
header div { display: flex; justify-content: space-between; align-items: baseline; gap: 12px; white-space: nowrap }
h1, header b { font-size: 15px; line-height: 20px }
header p, table { font-size: ${row.font}px; line-height: ${row.line}px }
h2 { font-size: 13px; line-height: 16px }
h2 small { margin-left: 8px; font-size: 10px; font-weight: normal }
section { margin-top: ${7 + 2 * row.padding}px }
.headline { padding: ${row.padding + 2}px 8px; border: 1px solid; border-radius: 5px }
.headline span { color: ${colors.text} }
.overview { display: flex; gap: 10px }
img { display: block; width: ${chartSize.width}px; height: ${chartSize.height}px }
dl { flex: 1; min-width: 0; font-size: ${Math.min(text.font, 12)}px; line-height: 1.2 }
dd { margin-bottom: ${2 * row.padding + 1}px; white-space: pre-line }
dd b { font-size: 1.4em }
dt, small, th, footer { color: ${colors.secondary} }
table { width: 100%; border-collapse: collapse }
th, td { padding: ${row.padding}px 0.6em ${row.padding}px 0; text-align: left; vertical-align: top; white-space: nowrap; border-bottom: 0.5px solid ${colors.divider} }
td:last-child { padding-right: 0; white-space: normal }
td .amber, td .red { font-weight: bold }
${omitsPounds ? '.overview + section tr > :nth-child(4) { display: none }' : ''}
.dense td .amber { font-weight: normal }
.dense dt { float: left; margin-right: 6px }
.dense dd b { font-size: 1em }
.amber { color: ${tones.amber.text} }
.red { color: ${tones.red.text} }
.green { color: ${tones.green.text} }
footer { margin-top: 8px; padding-top: 4px; border-top: 1px solid; font-size: 9px; line-height: 11px }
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

const buildCell = (parts) =>
  box('td', [joinParts(...parts.map((part) => text('span', part.text, part.tone)))]);
const buildRow = (cells) => box('tr', cells.map(buildCell));

function buildTable({ title, columns, rows, note }) {
  const headings = columns.map((column) => box('th', [text('span', column)]));
  const parts = [box('thead', [box('tr', headings)]), box('tbody', rows.map(buildRow))];
  return box('section', [
    box('h2', [text('span', title), text('small', note)]),
    rows.length > 0 ? box('table', parts) : '',
  ]);
}

const buildHeadlineLine = ({ tone, label, line }) =>
  box('p', [text('b', `${label}.`, tone), text('span', line && ` ${line}.`)]);

const buildFact = (fact) =>
  text('dt', fact.label) +
  box('dd', [text('b', fact.figure && `${fact.figure} `), text('span', fact.text)]);

/** The one-page summary. `chartImage` is a data URI. */
export function buildSummaryHtml(summary, chartImage) {
  const { title, mrn, about, headline, chart, facts, tables, footer } = summary;
  const layout = getSummaryLayout(summary);
  const image = `<img${formatAttributes({ src: chartImage, alt: chart.title })}>`;
  const footerLines = footer.map((line) => text('p', line));
  const main = [
    box('header', [box('div', [text('h1', title), text('b', mrn)]), text('p', about)]),
    box('section', headline.lines.map(buildHeadlineLine), `headline ${headline.tone}`),
    box(
      'section',
      [box('div', [text('h2', chart.title), image]), box('dl', facts.map(buildFact))],
      'overview',
    ),
    ...tables.map(buildTable),
    box('footer', footerLines),
  ];
  const head = `<meta charset="utf-8">${text('title', title)}<style>${buildStyle(layout)}</style>`;
  const body = box('body', [box('main', main)], layout.density.name);
  return `<!doctype html><html lang="en"><head>${head}</head>${body}</html>`;
}
