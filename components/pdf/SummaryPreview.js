import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinParts } from '../../format/quantities';
import { colors, space, tones } from '../../theme';
import Card from '../ui/Card';
import Flags from '../ui/Flags';
import Inline from '../ui/Inline';
import Text from '../ui/Text';

const Small = (props) => <Text variant="caption" muted {...props} />;

function Table({ title, columns, rows, notes }) {
  return (
    <View style={styles.section}>
      <Text variant="label" heading={3}>
        {title}
      </Text>
      {rows.map((cells, index) => (
        <View key={index} accessible style={styles.row}>
          {cells.map(({ main, sub, tone, isBare }, column) => (
            <Text
              key={column}
              variant={column === 0 ? 'tag' : 'caption'}
              color={tones[tone]?.text}
              figures
            >
              {joinParts(isBare ? `${columns[column]} ${main}` : main, sub)}
            </Text>
          ))}
        </View>
      ))}
      {notes.map((note) => (
        <Small key={note}>{note}</Small>
      ))}
    </View>
  );
}

/** The summary at a size a phone can read, with its chart as the child. */
export default memo(function SummaryPreview({ summary, children }) {
  return (
    <Card compact testID="pdf-preview" style={styles.page}>
      <View>
        <Small>{summary.title}</Small>
        <Text variant="heading" heading={2}>
          {summary.mrn}
        </Text>
      </View>
      {summary.flags.length > 0 && (
        <Inline>
          <Flags texts={summary.flags} />
        </Inline>
      )}
      <Text variant="tag">{summary.chart.title}</Text>
      {children}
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
});

const styles = StyleSheet.create({
  page: { gap: space.md },
  section: { gap: space.sm },
  fact: { flexDirection: 'row', gap: space.sm },
  factLabel: { flex: 3 },
  factValue: { flex: 7 },
  row: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.divider },
});
