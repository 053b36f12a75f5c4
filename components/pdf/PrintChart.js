import { StyleSheet, View } from 'react-native';

import { CHART_SHAPE } from '../../format/summaryHtml';
import { colors, fonts } from '../../theme';
import { createChartController } from '../chart/chartController';
import ChartDrawing from '../chart/ChartDrawing';
import useChartSize from '../chart/useChartSize';

/** The chart fitted to all data. `ref` is the view to capture for the PDF. */
export default function PrintChart({ chart, ref }) {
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

const styles = StyleSheet.create({
  paper: { alignSelf: 'center', backgroundColor: colors.card },
});
