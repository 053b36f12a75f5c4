import { useTranslation } from 'react-i18next';

import { regainOf } from '../../clinical/regain';
import { flagTexts } from '../../format/readings';
import { describeRegain } from '../../format/regain';
import { tones } from '../../theme';
import Card from '../ui/Card';
import Flags from '../ui/Flags';
import Line from '../ui/Line';
import Text from '../ui/Text';

export default function RegainCard({ patient, readings }) {
  const { t } = useTranslation();
  const { target, outlook, slope, late, tone } = describeRegain(regainOf(readings));
  const flags = [late, ...flagTexts(readings, patient)].filter(Boolean);
  return (
    <Card testID="regain" compact>
      <Text variant="tag" muted heading={2}>
        {t('regain.title')}
      </Text>
      <Text variant="label" color={tone === 'neutral' ? undefined : tones[tone].text}>
        {outlook}
      </Text>
      {slope && <Text variant="caption">{slope}</Text>}
      <Text variant="caption" muted>
        {target}
      </Text>
      {flags.length > 0 && (
        <Line>
          <Flags texts={flags} />
        </Line>
      )}
    </Card>
  );
}
