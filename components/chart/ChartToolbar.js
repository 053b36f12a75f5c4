import { useTranslation } from 'react-i18next';

import { colors } from '../../theme';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import Inline from '../ui/Inline';

const ZOOM_STEP = 2;

/** Everything the gestures do, for one finger or a screen reader. */
export default function ChartToolbar({ view }) {
  const { t } = useTranslation();
  const tools = [
    ['earlier', 'chevron-back', () => view.step(-1)],
    ['later', 'chevron-forward', () => view.step(1)],
    ['zoomOut', 'remove', () => view.zoom(1 / ZOOM_STEP)],
    ['zoomIn', 'add', () => view.zoom(ZOOM_STEP)],
  ];
  return (
    <Inline spread style={{ columnGap: 0 }}>
      {tools.map(([name, icon, onPress]) => (
        <IconButton
          key={name}
          flat
          icon={icon}
          color={colors.accent}
          label={t(`chart.${name}`)}
          onPress={onPress}
        />
      ))}
      <Button testID="chart-reset" kind="text" label={t('chart.reset')} onPress={view.reset} />
    </Inline>
  );
}
