import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import Text from './Text';
import Touchable from './Touchable';
import { selectionHaptic } from '../../services/haptics';
import { colors, radii, sizes, space } from '../../theme';

const SLIDE_MS = 190;
const AT_REST = [{ translateX: 0 }, { translateY: 0 }, { scaleX: 1 }];

/** Starts the thumb over the tab it came from. Only transforms move, so it runs off the JS thread. */
function slideBetween(from, to) {
  const transform = [
    { translateX: from.x + from.width / 2 - (to.x + to.width / 2) },
    { translateY: from.y - to.y },
    { scaleX: from.width / to.width },
  ];
  return {
    animationName: { from: { transform }, to: { transform: AT_REST } },
    animationDuration: SLIDE_MS,
    animationTimingFunction: 'ease-out',
  };
}

function Segment({ value, label, testID, isChoice, isSelected, slide, onLayout, onSelect }) {
  return (
    <Touchable
      testID={testID}
      {...(isChoice
        ? { role: 'radio', 'aria-checked': isSelected }
        : { role: 'tab', 'aria-selected': isSelected })}
      style={[
        styles.segment,
        isChoice && styles.choice,
        !isSelected && styles.unselected,
        isSelected && !slide && styles.selected,
      ]}
      onLayout={({ nativeEvent }) => onLayout(value, nativeEvent.layout)}
      onPress={() => onSelect(value)}
    >
      {slide && <Animated.View testID="tab-thumb" style={[styles.thumb, styles.selected, slide]} />}
      <Text variant="tag" color={isSelected ? colors.accentStrong : colors.secondary}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Tabs, or a form's choice, sized to their labels. Each option is { value, label, testID }. */
export default function SegmentedControl({ label, options, value, isChoice, onChange }) {
  const layouts = useRef({});
  const [slide, setSlide] = useState(null);
  const isMotionReduced = useReducedMotion();

  function select(next) {
    if (next === value) return;
    selectionHaptic();
    const [from, to] = [layouts.current[value], layouts.current[next]];
    setSlide(from && to && !isMotionReduced ? slideBetween(from, to) : null);
    onChange(next);
  }

  return (
    <View
      role={isChoice ? 'radiogroup' : 'tablist'}
      aria-label={label}
      style={[styles.track, isChoice && styles.outlined]}
    >
      {options.map((option) => (
        <Segment
          key={option.value}
          {...option}
          isChoice={isChoice}
          isSelected={option.value === value}
          slide={option.value === value ? slide : null}
          onLayout={(name, layout) => (layouts.current[name] = layout)}
          onSelect={select}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.tile + 3,
    backgroundColor: colors.card,
  },
  outlined: { flexShrink: 1, padding: 1, borderWidth: 1, borderColor: colors.divider },
  choice: { minWidth: sizes.button },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
  // The thumb slides under the other labels.
  unselected: { zIndex: 1 },
  selected: { borderRadius: radii.tile, backgroundColor: colors.accentSoft },
  thumb: { ...StyleSheet.absoluteFill, zIndex: -1 },
});
