import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import { MARK_TONES, markOf } from './marks';
import Line from '../ui/Line';
import Text from '../ui/Text';

export default function ChartKey() {
  const { t } = useTranslation();
  return (
    <Line>
      {MARK_TONES.map((tone) => (
        <Line key={tone}>
          <Svg width={16} height={16} aria-hidden>
            <Path {...markOf(tone, 8, 8)} />
          </Svg>
          <Text variant="caption" muted>
            {t(`chart.key.${tone}`)}
          </Text>
        </Line>
      ))}
    </Line>
  );
}
