import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import Icon from './Icon';
import RowCard from './RowCard';
import Text from './Text';
import Touchable from './Touchable';
import useContentWidth from './useContentWidth';
import { colors, radii, shadows, space, tones } from '../../theme';

const ACTION_WIDTH = 84;

const LOOKS = {
  edit: { icon: 'create-outline', fill: colors.accent },
  delete: { icon: 'trash-outline', fill: tones.red.text },
};

function Action({ name, onRun }) {
  const { t } = useTranslation();
  return (
    <Touchable
      style={[styles.action, { backgroundColor: LOOKS[name].fill }]}
      onPress={() => onRun(name)}
    >
      <Icon name={LOOKS[name].icon} color={colors.onFill} />
      <Text variant="tag" color={colors.onFill} maxFontSizeMultiplier={1.4}>
        {t(`action.${name}`)}
      </Text>
    </Touchable>
  );
}

/**
 * A row with actions to its right. A screen reader gets them as the row's own actions, and the
 * screen that the row opens has them as buttons. It is a snapping scroll view, which costs a fraction
 * of a gesture-driven row to build.
 */
export default function SwipeRow({ recordId, actions, onPress, ...rest }) {
  const { t } = useTranslation();
  const width = useContentWidth();
  const scroller = useRef(null);
  const [isOpen, setOpen] = useState(false);
  const names = Object.keys(actions);
  const actionsWidth = names.length * ACTION_WIDTH;
  const close = () => scroller.current.scrollTo({ x: 0 });

  // A row handed another record must not stay open on it.
  useEffect(() => {
    const row = scroller.current;
    if (isOpen) return () => row.scrollTo({ x: 0, animated: false });
  }, [recordId, isOpen]);

  function run(name) {
    close();
    actions[name]?.();
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal
      // A browser snaps by page and ignores the offsets; a phone needs them to stay open.
      pagingEnabled
      snapToOffsets={[0, actionsWidth]}
      decelerationRate="fast"
      bounces={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => setOpen(nativeEvent.contentOffset.x > 0)}
      style={styles.track}
    >
      <RowCard
        style={[styles.card, { width }]}
        accessibilityActions={names.map((name) => ({ name, label: t(`action.${name}`) }))}
        onAccessibilityAction={({ nativeEvent }) => run(nativeEvent.actionName)}
        onPress={isOpen ? close : onPress}
        {...rest}
      />
      <View style={[styles.actions, { width: actionsWidth }]}>
        {isOpen && names.map((name) => <Action key={name} name={name} onRun={run} />)}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 0, marginBottom: space.row, borderRadius: radii.row, boxShadow: shadows.row },
  card: { flexGrow: 1 },
  actions: { flexGrow: 1, flexDirection: 'row' },
  action: {
    flex: 1,
    marginLeft: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radii.row,
  },
});
