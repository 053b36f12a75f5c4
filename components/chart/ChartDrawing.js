import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import ChartMarks from './ChartMarks';
import { t } from '../../i18n';
import { colors, tones, type } from '../../theme';

const BASELINE = 4;

/** Draws a chart layout. `selected` is the mark to ring. A `viewBox` scales it to another size. */
export default function ChartDrawing({
  layout,
  size,
  viewBox,
  selected,
  pointTestID,
  fontFamily = type.axis.fontFamily,
}) {
  const { area, dueDate } = layout;
  return (
    <Svg {...size} viewBox={viewBox} aria-hidden>
      <G fill="none">
        <Path d={layout.grid} stroke={colors.divider} />
        <Path d={layout.dashedCurves} stroke={colors.outline} strokeDasharray="4 3" />
        <Path d={layout.solidCurves} stroke={colors.outline} />
        {dueDate && <Path d={dueDate.line} stroke={colors.secondary} strokeDasharray="2 3" />}
        <Path
          d={layout.lossLines.map(({ backing }) => backing).join('')}
          fill={colors.card}
          opacity={0.85}
        />
        {layout.lossLines.map(({ tone, line }) => (
          <Path key={tone} d={line} stroke={tones[tone].text} />
        ))}
        <Path d={layout.trend} stroke={colors.accent} strokeWidth={2} strokeLinejoin="round" />
        {selected && (
          <Circle cx={selected.x} cy={selected.y} r={12} stroke={colors.text} strokeWidth={2} />
        )}
      </G>
      <G fill={colors.secondary} fontFamily={fontFamily} fontSize={type.axis.fontSize}>
        <G textAnchor="end">
          <Text x={area.left - 8} y={12}>
            {t('unit.g')}
          </Text>
          {layout.weightLabels.map(({ y, text }, index) => (
            <Text key={index} x={area.left - 8} y={y + BASELINE}>
              {text}
            </Text>
          ))}
        </G>
        <G textAnchor="middle">
          {dueDate && (
            <Text x={dueDate.x} y={area.top - 8}>
              {t('chart.dueDate')}
            </Text>
          )}
          {layout.ageLabels.map(({ x, text }, index) => (
            <Text key={index} x={x} y={area.bottom + 21}>
              {text}
            </Text>
          ))}
        </G>
        {layout.lossLines.map(({ tone, anchor, x, y }) => (
          <Text key={tone} x={x} y={y} textAnchor={anchor} fill={tones[tone].text}>
            {t(`chart.line.${tone}`)}
          </Text>
        ))}
        {layout.curveLabels.map(({ x, y, text }) => (
          <Text key={text} x={x} y={y + BASELINE}>
            {text}
          </Text>
        ))}
      </G>
      <G stroke={colors.card}>
        <ChartMarks marks={layout.marks} testID={pointTestID} />
      </G>
    </Svg>
  );
}
