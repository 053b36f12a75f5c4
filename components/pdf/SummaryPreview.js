import { StyleSheet, View } from 'react-native';

import { joinParts } from '../../format/quantities';
import { CHART_SHAPE } from '../../format/summaryHtml';
import { colors, fonts, space, tones } from '../../theme';
import { createChartController } from '../chart/chartController';
import ChartDrawing from '../chart/ChartDrawing';
import useChartSize from '../chart/useChartSize';
import Card from '../ui/Card';
import Text from '../ui/Text';
import AlertList from '../weights/AlertList';

const Small = (props) => <Text variant="caption" muted {...props} />;

const getColor = (tone) => (tone === 'neutral' ? undefined : tones[tone]?.text);

/** One text with a line for each cell, which is far quicker to draw than a text for each. */
function TableRow({ columns, cells, total }) {
  const [first, ...lines] = cells.map(({ main, tone, sub, subTone, needsHeading }, column) => ({
    text: joinParts(needsHeading ? `${columns[column]} ${main}` : main, sub),
    color: getColor(sub && subTone) ?? getColor(tone),
  }));
  if (total) lines.push({ text: total.text, color: getColor(total.tone) });
  return (
    <Text variant="caption" figures style={styles.row}>
      <Text variant="tag">{first.text}</Text>
      {lines.map(({ text, color }, index) =>
        color ? (
          <Text key={index} variant="caption" color={color}>{`\n${text}`}</Text>
        ) : (
          `\n${text}`
        ),
      )}
    </Text>
  );
}

function Table({ title, columns, rows, notes }) {
  return (
    <View style={styles.section}>
      <Text variant="label" heading={3}>
        {title}
      </Text>
      {rows.map((row, index) => (
        <TableRow key={index} columns={columns} {...row} />
      ))}
      {notes.map((note) => (
        <Small key={note}>{note}</Small>
      ))}
    </View>
  );
}

/** The chart fitted to all data. */
function PrintChart({ chart, ref }) {
  const size = useChartSize(CHART_SHAPE);
  const { layout } = createChartController({ ...chart, size }).getSnapshot();
  return (
    <View
      ref={ref}
      role="img"
      aria-label={chart.title}
      collapsable={false}
      style={[styles.paper, size]}
    >
      <ChartDrawing layout={layout} size={size} fontFamily={fonts.print} />
    </View>
  );
}

/** The summary at a size a phone can read. `chartRef` is the view to capture for the PDF. */
export default function SummaryPreview({ summary, chartRef }) {
  return (
    <Card compact testID="pdf-preview" style={styles.page}>
      <View>
        <Small>{summary.title}</Small>
        <Text variant="heading" heading={2}>
          {summary.mrn}
        </Text>
      </View>
      <AlertList alerts={summary.alerts} />
      <Text variant="tag">{summary.chart.title}</Text>
      <PrintChart ref={chartRef} chart={summary.chart} />
      <Small>{summary.chart.notes.join(' ')}</Small>
      <View style={styles.section}>
        {summary.facts.map(({ label, value }) => (
          <View key={label} style={styles.fact}>
            <Small style={styles.factLabel}>{label}</Small>
            <Text variant="caption" style={styles.factValue}>
              {value}
            </Text>
          </View>
        ))}
      </View>
      {summary.tables.map((table) => (
        <Table key={table.title} {...table} />
      ))}
      <Small>{summary.footer.join(' ')}</Small>
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: 'center', backgroundColor: colors.card },
  page: { gap: space.md },
  section: { gap: space.sm },
  fact: { flexDirection: 'row', gap: space.sm },
  factLabel: { flex: 3 },
  factValue: { flex: 7 },
  row: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.divider },
});
