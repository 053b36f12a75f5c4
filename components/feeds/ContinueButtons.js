import { t } from '../../i18n';
import Button from '../ui/Button';
import FieldRow from '../ui/FieldRow';

/** The two ways to go on with a sitting. */
export default function ContinueButtons({ onOtherSide, onTopUp }) {
  return (
    <FieldRow>
      <Button
        testID="feed-other-side"
        kind="tile"
        guarded
        icon="swap-horizontal"
        label={t('feeds.otherSide')}
        onPress={onOtherSide}
      />
      <Button
        testID="feed-top-up"
        kind="tile"
        guarded
        icon="water-outline"
        label={t('feeds.topUp')}
        onPress={onTopUp}
      />
    </FieldRow>
  );
}
