import { Path } from 'react-native-svg';

import { MARK_TONES, buildMark } from './marks';

/** One path for each status, since a phone pays for every SVG element on every frame. */
export default function ChartMarks({ marks, testID }) {
  return MARK_TONES.map((tone) => {
    const shapes = marks
      .filter(({ assessment }) => assessment.tone === tone)
      .map(({ x, y }) => buildMark(tone, x, y));
    return (
      shapes.length > 0 && (
        <Path
          key={tone}
          testID={testID}
          fill={shapes[0].fill}
          d={shapes.map(({ d }) => d).join('')}
        />
      )
    );
  });
}
