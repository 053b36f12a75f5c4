import { useSyncExternalStore } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { clamp } from './ageWindow';
import Callout from './Callout';
import { createChartController } from './chartController';
import ChartDrawing from './ChartDrawing';
import { buildMark, MARK_TONES } from './marks';
import useChartWidth from './useChartWidth';
import { isCharted } from '../../clinical/assessment';
import { formatChartTitle, formatWindow } from '../../format/chart';
import { getPercentileCaptions } from '../../format/weights';
import { t } from '../../i18n';
import { colors, sizes, space } from '../../theme';
import Button from '../ui/Button';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import Inline from '../ui/Inline';
import Text from '../ui/Text';

const SLOP = 10;
const ZOOM_STEP = 2;
const PLOT_HEIGHT = { min: 200, max: 420 };
// The card's title row, its buttons and its padding.
const FRAME_HEIGHT = 2 * sizes.target + space.xs;

// On the JavaScript thread: d3 would crash a phone inside a worklet.
function buildGesture(controller, chartLeft) {
  // In a browser, and only there, a pinch's focus is measured from the page's edge.
  const origin = Platform.OS === 'web' ? chartLeft : 0;
  const local = (handle) => (event) => handle({ ...event, focalX: event.focalX - origin });
  const on = (name) => Gesture[name]().runOnJS(true).withTestId(`chart${name}`);
  return Gesture.Race(
    Gesture.Simultaneous(
      on('Pinch').onStart(local(controller.beginPinch)).onUpdate(local(controller.pinch)),
      on('Pan').maxPointers(1).activeOffsetX([-SLOP, SLOP]).onChange(controller.pan),
    ),
    on('Tap').maxDistance(SLOP).onStart(controller.tap),
  );
}

const useChartState = (controller) =>
  useSyncExternalStore(controller.subscribe, controller.getSnapshot);

function WindowCaption({ controller }) {
  return (
    <Text testID="chart-window" variant="caption" muted figures aria-live="polite">
      {formatWindow(useChartState(controller).window)}
    </Text>
  );
}

function Plot({ controller, size, chartRef }) {
  const { layout, selected } = useChartState(controller);
  return (
    <>
      <ChartDrawing layout={layout} size={size} selected={selected} pointTestID="chart-point" />
      {layout.curveLabels.length === 0 && (
        <View style={styles.noCurves}>
          <Text variant="axis" muted>
            {t(`chart.noCurves.${chartRef}`)}
          </Text>
        </View>
      )}
      {selected && <Callout mark={selected} size={size} />}
    </>
  );
}

/** Everything the gestures do, for one finger or a screen reader. */
function Toolbar({ controller }) {
  const tools = [
    ['earlier', 'chevron-back', () => controller.step(-1)],
    ['later', 'chevron-forward', () => controller.step(1)],
    ['zoomOut', 'remove', () => controller.zoom(1 / ZOOM_STEP)],
    ['zoomIn', 'add', () => controller.zoom(ZOOM_STEP)],
  ];
  return (
    <Inline spread style={styles.toolbar}>
      {tools.map(([name, icon, onPress]) => (
        <IconButton
          key={name}
          flat
          icon={icon}
          color={colors.accent}
          label={t(`chart.${name}`)}
          onPress={onPress}
        />
      ))}
      <Button
        testID="chart-reset"
        kind="text"
        label={t('chart.reset')}
        onPress={controller.reset}
      />
    </Inline>
  );
}

function Legend() {
  return (
    <Inline>
      {MARK_TONES.map((tone) => (
        <Inline key={tone} style={styles.legendItem}>
          <Svg width={16} height={16} aria-hidden>
            <Path {...buildMark(tone, 8, 8)} />
          </Svg>
          <Text variant="caption" muted>
            {t(`chart.key.${tone}`)}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}

/** Its card takes the `room` that is left on screen, so that the plot and its buttons are all in view. */
export default function GrowthChart({ history, savedZoom, room }) {
  const { chartRef, sex, correction, entries } = history;
  const width = useChartWidth();
  const left = (useWindowDimensions().width - width) / 2;
  const size = {
    width,
    height: room > 0 ? clamp(room - FRAME_HEIGHT, PLOT_HEIGHT.min, PLOT_HEIGHT.max) : width,
  };
  const controller = createChartController({ history, size, savedZoom });

  const gesture = buildGesture(controller, left);
  const isCorrected = correction > 0;
  const notes = [
    isCorrected && t('chart.corrected'),
    ...getPercentileCaptions(chartRef, isCorrected),
    !isCharted(entries.at(-1).age) && t('chart.notCharted'),
    t('chart.hint'),
  ];
  return (
    <View style={styles.stack}>
      <Card compact style={styles.card}>
        <View style={styles.heading}>
          <Text variant="strong" heading={2} style={styles.title}>
            {formatChartTitle(chartRef, sex)}
          </Text>
          <WindowCaption controller={controller} />
        </View>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View testID="chart" collapsable={false} style={[styles.plot, size]}>
            <Plot controller={controller} size={size} chartRef={chartRef} />
          </View>
        </GestureDetector>
        <Toolbar controller={controller} />
      </Card>
      <Legend />
      <Text variant="caption" muted>
        {notes.filter(Boolean).join(' ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.row },
  card: { gap: 0, paddingTop: 0, paddingBottom: space.xs },
  heading: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1, minWidth: '50%' },
  noCurves: {
    position: 'absolute',
    top: 0,
    left: sizes.button,
    right: 0,
  },
  plot: { alignSelf: 'center' },
  toolbar: { columnGap: 0 },
  legendItem: { flexWrap: 'nowrap', maxWidth: '100%' },
});
