import { describeRegain } from '../../format/regain';
import { t } from '../../i18n';
import { useNow } from '../../services/clock';
import { tones } from '../../theme';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Inline from '../ui/Inline';
import Text from '../ui/Text';

export default function RegainCard({ patient, assessments }) {
  const { outlook, detail, warning, target, tone } = describeRegain(patient, assessments, useNow());
  return (
    <Card testID="regain" compact>
      <Text variant="tag" muted heading={2}>
        {t('regain.title')}
      </Text>
      <Text variant="label" color={tone === 'neutral' ? undefined : tones[tone].text}>
        {outlook}
      </Text>
      {detail && <Text variant="caption">{detail}</Text>}
      {warning && (
        <Inline>
          <Badge tone="amber" label={warning} />
        </Inline>
      )}
      {target && (
        <Text variant="caption" muted>
          {target}
        </Text>
      )}
    </Card>
  );
}
