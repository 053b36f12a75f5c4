// The PDF must be one page, and no print engine says beforehand how tall it will be. So the rows tighten,
// and then the chart shrinks, by a cautious estimate. Sizes are CSS pixels.

import { sum } from 'd3-array';

/** WebKit fits least: about 744 across an A4 page and 980 down a Letter page. */
export const PAGE = { width: 740, height: 975 };
export const BODY_WIDTH = 720;

const CHART = { width: 430, minHeight: 140, maxHeight: 320 };
// The top margin, the title, the section headings and the space around each part.
const FRAME_HEIGHT = 160;
const SECTION_COUNT = 4;
const FOOTER = { font: 9, line: 11 };
const CHARACTER_WIDTH_EM = 0.5;

/** Roomiest first. `chartHeight` is the least that also holds the facts beside the chart. */
const DENSITIES = [
  {
    name: 'roomy',
    row: { font: 11, line: 14, padding: 4 },
    text: { font: 13, line: 18 },
    chartHeight: 280,
  },
  {
    name: 'snug',
    row: { font: 10, line: 12, padding: 1.5 },
    text: { font: 11, line: 14 },
    chartHeight: 230,
  },
  {
    name: 'dense',
    row: { font: 9, line: 10, padding: 0 },
    text: { font: 10, line: 12 },
    chartHeight: -Infinity,
  },
];

const countLines = (length, { font }, width = BODY_WIDTH) =>
  Math.max(1, Math.ceil((length * font * CHARACTER_WIDTH_EM) / width));

const countCharacters = (cell) => sum(cell, ({ text }) => text.length + 2);

/** Only the last column wraps. */
function estimateTableHeight({ columns, rows }, size) {
  const getColumnLength = (heading, index) =>
    Math.max(heading.length + 2, ...rows.map((row) => countCharacters(row[index])));
  const fixedWidth = sum(columns.slice(0, -1), getColumnLength) * size.font * CHARACTER_WIDTH_EM;
  const lastWidth = Math.max(1, 0.85 * (BODY_WIDTH - fixedWidth));
  const lines = 1 + sum(rows, (row) => countLines(countCharacters(row.at(-1)), size, lastWidth));
  return lines * size.line + (rows.length + 1) * (2 * size.padding + 1);
}

/** The density to print a summary at, and the size of its chart. */
export function getSummaryLayout({ about, headline, tables, footer }) {
  const getRoom = ({ row, text }) =>
    PAGE.height -
    FRAME_HEIGHT -
    SECTION_COUNT * 2 * row.padding -
    row.line * countLines(about.length, row) -
    text.line *
      sum(headline.lines, ({ label, line = '' }) => countLines(label.length + line.length, text)) -
    sum(tables, (table) => estimateTableHeight(table, row)) -
    FOOTER.line * sum(footer, ({ length }) => countLines(length, FOOTER));
  const density = DENSITIES.find((each) => getRoom(each) >= each.chartHeight);
  const room = getRoom(density);
  const height = Math.max(CHART.minHeight, Math.min(Math.floor(room), CHART.maxHeight));
  // Long findings in every row would wrap past the page, so the pounds column makes way for them.
  const omitsPounds = room < CHART.minHeight;
  return { density, omitsPounds, chartSize: { width: CHART.width, height } };
}
