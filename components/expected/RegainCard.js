import { useTranslation } from 'react-i18next';

import { regainOf } from '../../clinical/regain';
import { describeRegain } from '../../format/regain';
import { flagTexts } from '../../format/weights';
import { tones } from '../../theme';
import Card from '../ui/Card';
import Flags from '../ui/Flags';
import Inline from '../ui/Inline';
import Text from '../ui/Text';

export default function RegainCard({ patient, assessments }) {
  const { t } = useTranslation();
  const { target, outlook, slope, late, tone } = describeRegain(regainOf(assessments));
  const flags = [late, ...flagTexts(assessments, patient)].filter(Boolean);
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
        <Inline>
          <Flags texts={flags} />
        </Inline>
      )}
    </Card>
  );
}
