import { useTranslation } from 'react-i18next';

import { tones } from '../../theme';
import StatRow from '../ui/StatRow';

/** Change from birth and percentile as large figures, after the weight itself if `withWeight`. */
export default function ReadingFigures({ reading, words, withWeight }) {
  const { t } = useTranslation();
  const { change, percentile } = words;
  const changeItem = {
    value: change.figure,
    caption: t('change.fromBirth', { direction: change.direction }),
    color: reading.isBirth ? undefined : tones[change.tone].text,
  };
  const percentileItem = reading.standing
    ? { value: percentile.figure, caption: percentile.reference }
    : { value: '–', caption: percentile.figure };
  const items = reading.lossLeads ? [changeItem, percentileItem] : [percentileItem, changeItem];
  return (
    <StatRow
      items={withWeight ? [{ value: words.grams, caption: words.pounds }, ...items] : items}
    />
  );
}
