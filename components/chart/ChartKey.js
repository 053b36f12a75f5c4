import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import { MARK_TONES, markOf } from './marks';
import Inline from '../ui/Inline';
import Text from '../ui/Text';

export default function ChartKey() {
  const { t } = useTranslation();
  return (
    <Inline>
      {MARK_TONES.map((tone) => (
        <Inline key={tone}>
          <Svg width={16} height={16} aria-hidden>
            <Path {...markOf(tone, 8, 8)} />
          </Svg>
          <Text variant="caption" muted>
            {t(`chart.key.${tone}`)}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}
