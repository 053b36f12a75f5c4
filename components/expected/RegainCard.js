import { describeRegain } from '../../format/regain';
import { t } from '../../i18n';
import { tones } from '../../theme';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Inline from '../ui/Inline';
import Text from '../ui/Text';

export default function RegainCard({ assessments, now }) {
  const { outlook, detail, warning, target, tone } = describeRegain(assessments, now);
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
      <Text variant="caption" muted>
        {target}
      </Text>
    </Card>
  );
}
