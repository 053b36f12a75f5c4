import { memo, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import Callout from './Callout';
import { createChartController } from './chartController';
import ChartDrawing from './ChartDrawing';
import ChartKey from './ChartKey';
import ChartToolbar from './ChartToolbar';
import useChartSize from './useChartSize';
import { chartTitle, windowText } from '../../format/chart';
import { referenceCaption } from '../../format/weights';
import Card from '../ui/Card';
import Text from '../ui/Text';

const SLOP = 10;

// On the JavaScript thread: d3 would crash a phone inside a worklet.
function gestureOf(view, chartLeft) {
  // In a browser, and only there, a pinch's focus is measured from the page's edge.
  const origin = Platform.OS === 'web' ? chartLeft : 0;
  const local = (handle) => (event) => handle({ ...event, focalX: event.focalX - origin });
  const on = (name) => Gesture[name]().runOnJS(true).withTestId(`chart${name}`);
  return Gesture.Race(
    Gesture.Simultaneous(
      on('Pinch').onStart(local(view.beginPinch)).onUpdate(local(view.pinch)),
      on('Pan').maxPointers(1).activeOffsetX([-SLOP, SLOP]).onChange(view.pan),
    ),
    on('Tap').maxDistance(SLOP).onStart(view.tap),
  );
}

const useDrawn = (view) => useSyncExternalStore(view.subscribe, view.current);

function WindowCaption({ view }) {
  return (
    <Text testID="chart-window" variant="caption" muted figures aria-live="polite">
      {windowText(useDrawn(view).window)}
    </Text>
  );
}

function Plot({ view, size }) {
  const { layout, selected } = useDrawn(view);
  return (
    <>
      <ChartDrawing layout={layout} size={size} selected={selected} pointTestID="chart-point" />
      {selected && <Callout mark={selected} size={size} />}
    </>
  );
}

export default memo(function GrowthChart({ assessments, sex, chartRef }) {
  const { t } = useTranslation();
  const size = useChartSize(0.9);
  const view = useMemo(
    () => createChartController({ assessments, sex, chartRef, size }),
    [assessments, sex, chartRef, size],
  );
  const left = (useWindowDimensions().width - size.width) / 2;
  const gesture = useMemo(() => gestureOf(view, left), [view, left]);
  const notes = [
    referenceCaption(chartRef),
    !assessments.at(-1).standing && t('chart.notCharted'),
    t('chart.hint'),
  ];
  return (
    <Card compact>
      <View>
        <Text variant="strong" heading={2}>
          {chartTitle(chartRef, sex)}
        </Text>
        <WindowCaption view={view} />
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View testID="chart" collapsable={false} style={[styles.plot, size]}>
          <Plot view={view} size={size} />
        </View>
      </GestureDetector>
      <ChartToolbar view={view} />
      <ChartKey />
      {notes.filter(Boolean).map((note) => (
        <Text key={note} variant="caption" muted>
          {note}
        </Text>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  plot: { alignSelf: 'center' },
});
