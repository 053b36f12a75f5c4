import { useTranslation } from 'react-i18next';

import Cautions from './Cautions';
import ReadingFigures from './ReadingFigures';
import { joinParts } from '../../format/quantities';
import { describeWeight } from '../../format/weights';
import ResultPanel from '../ui/ResultPanel';

export default function LiveReading({ reading, flags }) {
  const { t } = useTranslation();
  const words = reading && describeWeight(reading);
  return (
    <ResultPanel
      testID="weight-result"
      waiting={t('weight.waiting')}
      spoken={words && joinParts(words.change.label, words.percentile.label)}
    >
      {words && (
        <>
          <ReadingFigures reading={reading} words={words} />
          <Cautions words={words} flags={flags} remark={words.step} />
        </>
      )}
    </ResultPanel>
  );
}
