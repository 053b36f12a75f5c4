import { StyleSheet, View } from 'react-native';

import { joinParts } from '../../format/quantities';
import { getSummaryLayout } from '../../format/summaryLayout';
import { colors, fonts, radii, space, tones } from '../../theme';
import { createChartController } from '../chart/chartController';
import ChartDrawing from '../chart/ChartDrawing';
import useChartWidth from '../chart/useChartWidth';
import Card from '../ui/Card';
import Text from '../ui/Text';

const Small = (props) => <Text variant="caption" muted {...props} />;

const getColor = (tone) => (tone === 'neutral' ? undefined : tones[tone]?.text);

/** A phone is too narrow for the columns, so a row is one text: its date, its figures, then its last cell. */
function TableRow({ columns, cells }) {
  const [date, ...figures] = cells
    .slice(0, -1)
    .map((parts) => joinParts(...parts.map(({ text }) => text)));
  const labelled = figures.map((text, index) => text && `${columns[index + 1]} ${text}`.trim());
  return (
    <Text variant="caption" style={styles.row}>
      <Text variant="tag">{date}</Text>
      {`\n${joinParts(...labelled)}`}
      {cells.at(-1).map(({ text, tone }) => (
        <Text key={text} variant="tag" color={getColor(tone)}>{`\n${text}`}</Text>
      ))}
    </Text>
  );
}

function Table({ title, columns, rows, note }) {
  return (
    <View style={styles.section}>
      <Text variant="label" heading={3}>
        {title}
      </Text>
      {note !== '' && <Small>{note}</Small>}
      {rows.map((cells, index) => (
        <TableRow key={index} columns={columns} cells={cells} />
      ))}
    </View>
  );
}

/** The chart fitted to all data, laid out at its printed size and scaled to the screen. */
function PrintChart({ chart, size, ref }) {
  const width = useChartWidth();
  const shown = { width, height: (width * size.height) / size.width };
  const { layout } = createChartController({ history: chart.history, size }).getSnapshot();
  return (
    <View
      ref={ref}
      role="img"
      aria-label={chart.title}
      collapsable={false}
      style={[styles.paper, shown]}
    >
      <ChartDrawing
        layout={layout}
        size={shown}
        viewBox={`0 0 ${size.width} ${size.height}`}
        fontFamily={fonts.print}
      />
    </View>
  );
}

/** The summary at a size a phone can read. `chartRef` is the view to capture for the PDF. */
export default function SummaryPreview({ summary, chartRef }) {
  const { headline } = summary;
  return (
    <Card compact testID="pdf-preview" style={styles.page}>
      <View>
        <Small>{summary.title}</Small>
        <Text variant="heading" heading={2}>
          {summary.mrn}
        </Text>
        <Small>{summary.about}</Small>
      </View>
      <View style={[styles.headline, { borderColor: tones[headline.tone].text }]}>
        {headline.lines.map(({ tone, label, line }) => (
          <Text key={label} variant="caption">
            <Text variant="tag" color={getColor(tone)}>{`${label}.`}</Text>
            {line && ` ${line}.`}
          </Text>
        ))}
      </View>
      <Text variant="tag">{summary.chart.title}</Text>
      <PrintChart ref={chartRef} chart={summary.chart} size={getSummaryLayout(summary).chartSize} />
      {summary.facts.map(({ label, figure, text }) => (
        <Text key={label} variant="caption">
          <Small>{`${label}\n`}</Small>
          {figure && <Text variant="strong">{`${figure} `}</Text>}
          {text}
        </Text>
      ))}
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
  headline: { gap: space.xs, padding: space.row, borderWidth: 1, borderRadius: radii.tile },
  section: { gap: space.sm },
  row: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.divider },
});
