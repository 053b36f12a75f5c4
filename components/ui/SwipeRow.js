import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import Icon from './Icon';
import RowCard from './RowCard';
import Text from './Text';
import Touchable from './Touchable';
import { colors, radii, shadows, space, tones } from '../../theme';

const LOOKS = {
  edit: { icon: 'create-outline', fill: colors.accent },
  delete: { icon: 'trash-outline', fill: tones.red.text },
};

/**
 * A row with actions behind it. A screen reader gets them as the row's own actions, and the screen
 * that the row opens has them as buttons.
 */
export default function SwipeRow({ recordId, actions, ...rest }) {
  const { t } = useTranslation();
  const swipeable = useRef(null);
  const [isOpen, setOpen] = useState(false);
  const names = Object.keys(actions);

  // A row handed another record must not stay open on it.
  useEffect(() => {
    const row = swipeable.current;
    if (isOpen) return () => row?.close();
  }, [recordId, isOpen]);

  const renderActions = () =>
    names.map((name) => (
      <Touchable
        key={name}
        aria-hidden={!isOpen}
        disabled={!isOpen}
        style={[styles.action, isOpen && { backgroundColor: LOOKS[name].fill }]}
        onPress={() => {
          swipeable.current.close();
          actions[name]();
        }}
      >
        {isOpen && <Icon name={LOOKS[name].icon} color={colors.onFill} />}
        {isOpen && (
          <Text variant="tag" color={colors.onFill} maxFontSizeMultiplier={1.4}>
            {t(`action.${name}`)}
          </Text>
        )}
      </Touchable>
    ));

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setOpen(true)}
      onSwipeableClose={() => setOpen(false)}
    >
      <RowCard
        accessibilityActions={names.map((name) => ({ name, label: t(`action.${name}`) }))}
        onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName]?.()}
        {...rest}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.row, boxShadow: shadows.row },
  action: {
    width: 76,
    marginLeft: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radii.row,
  },
});
