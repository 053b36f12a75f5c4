import { t } from '../../i18n';
import Button from '../ui/Button';
import FieldRow from '../ui/FieldRow';

/** The two ways to go on with a sitting. `onPress` is handed 'otherSide' or 'topUp'. */
export default function ContinueButtons({ onPress }) {
  return (
    <FieldRow>
      <Button
        testID="feed-other-side"
        kind="tile"
        icon="swap-horizontal"
        label={t('feeds.otherSide')}
        onPress={() => onPress('otherSide')}
      />
      <Button
        testID="feed-top-up"
        kind="tile"
        icon="water-outline"
        label={t('feeds.topUp')}
        onPress={() => onPress('topUp')}
      />
    </FieldRow>
  );
}
