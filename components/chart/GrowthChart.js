import { useSyncExternalStore } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import Callout from './Callout';
import { createChartController } from './chartController';
import ChartDrawing from './ChartDrawing';
import { MARK_TONES, buildMark } from './marks';
import useChartSize from './useChartSize';
import { getAgeCorrection } from '../../clinical/gestation';
import { formatChartTitle, formatWindow } from '../../format/chart';
import { getPercentileCaptions } from '../../format/weights';
import { t } from '../../i18n';
import { colors } from '../../theme';
import Button from '../ui/Button';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import Inline from '../ui/Inline';
import Text from '../ui/Text';

const SLOP = 10;
const ZOOM_STEP = 2;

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

function Plot({ controller, size }) {
  const { layout, selected } = useChartState(controller);
  return (
    <>
      <ChartDrawing layout={layout} size={size} selected={selected} pointTestID="chart-point" />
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

export default function GrowthChart({ patient, assessments }) {
  const size = useChartSize(0.9);
  const controller = createChartController({ patient, assessments, size });
  const left = (useWindowDimensions().width - size.width) / 2;
  const gesture = buildGesture(controller, left);
  const { chartRef, isCharted } = assessments.at(-1);
  const isCorrected = getAgeCorrection(patient) > 0;
  const notes = [
    isCorrected && t('chart.corrected'),
    ...getPercentileCaptions(chartRef, isCorrected),
    !isCharted && t('chart.notCharted'),
    t('chart.hint'),
  ];
  return (
    <Card compact>
      <View>
        <Text variant="strong" heading={2}>
          {formatChartTitle(chartRef, patient.sex)}
        </Text>
        <WindowCaption controller={controller} />
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View testID="chart" collapsable={false} style={[styles.plot, size]}>
          <Plot controller={controller} size={size} />
        </View>
      </GestureDetector>
      <Toolbar controller={controller} />
      <Legend />
      <Text variant="caption" muted>
        {notes.filter(Boolean).join(' ')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { alignSelf: 'center' },
  toolbar: { columnGap: 0 },
  legendItem: { flexWrap: 'nowrap', maxWidth: '100%' },
});
