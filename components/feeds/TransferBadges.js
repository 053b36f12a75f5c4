import { describeTotal } from '../../format/feeds';
import { t } from '../../i18n';
import Badge from '../ui/Badge';
import Inline from '../ui/Inline';
import Text from '../ui/Text';

/** The verdict for age, if there is one, then the band. They stand inside an Inline. */
export function TransferBadges({ verdict, band }) {
  return (
    <>
      {verdict && <Badge tone={verdict.tone} label={verdict.label} />}
      <Badge tone={band.tone} label={band.label} />
    </>
  );
}

export function SittingTotal({ total, centered }) {
  const { breast, withBottle } = describeTotal(total);
  return (
    <Inline centered={centered}>
      {breast && (
        <>
          <Text variant="tag" figures>
            {t('sitting.breast', { sum: breast.sum })}
          </Text>
          <TransferBadges verdict={breast.verdict} band={breast.band} />
        </>
      )}
      {withBottle && (
        <Text variant="tag" figures>
          {withBottle}
        </Text>
      )}
    </Inline>
  );
}
