import { useRef, useState } from 'react';
import { LayoutAnimation, StyleSheet, View } from 'react-native';

import Icon from './Icon';
import RowCard from './RowCard';
import Text from './Text';
import Touchable from './Touchable';
import { t } from '../../i18n';
import { colors, radii, sizes, space, tones } from '../../theme';

const ACTION_WIDTH = 84;
const SLOP = 10;

const ACTIONS = [
  { name: 'edit', label: t('action.edit'), icon: 'create-outline', fill: colors.accent },
  { name: 'delete', label: t('action.delete'), icon: 'trash-outline', fill: tones.red.text },
];

const getPoint = ({ nativeEvent }) => nativeEvent.changedTouches?.[0] ?? nativeEvent;

/**
 * A row that slides left to show Edit and Delete, whichever it has a handler for. A screen reader gets
 * them as the row's own actions. It uses the plain responder system: a scroll view or a gesture
 * handler for each row made lists slow to build.
 */
export default function SwipeRow({ recordId, flat, onEdit, onDelete, onPress, style, ...rest }) {
  const handlers = { edit: onEdit, delete: onDelete };
  const actions = ACTIONS.filter(({ name }) => handlers[name]);
  const width = actions.length * ACTION_WIDTH;
  // A row that is handed another record must not stay open on it.
  const [slide, setSlide] = useState({ recordId, offset: 0 });
  const offset = slide.recordId === recordId ? slide.offset : 0;
  const touch = useRef(null);

  function settle(to) {
    LayoutAnimation.easeInEaseOut();
    setSlide({ recordId, offset: to });
  }
  function run(name) {
    settle(0);
    handlers[name]?.();
  }
  const release = () =>
    settle(offset > (touch.current.offset > 0 ? width - 2 * SLOP : 2 * SLOP) ? width : 0);

  return (
    <View
      style={[styles.track, flat && styles.flatTrack]}
      onStartShouldSetResponderCapture={(event) => {
        const { pageX, pageY } = getPoint(event);
        touch.current = { pageX, pageY, offset };
        return false;
      }}
      onMoveShouldSetResponderCapture={(event) => {
        if (!touch.current || width === 0) return false;
        const { pageX, pageY } = getPoint(event);
        return (
          Math.abs(pageX - touch.current.pageX) >
          Math.max(SLOP, 2 * Math.abs(pageY - touch.current.pageY))
        );
      }}
      onResponderGrant={() => true}
      onResponderMove={(event) => {
        const dragged = touch.current.offset + touch.current.pageX - getPoint(event).pageX;
        setSlide({ recordId, offset: Math.min(Math.max(dragged, 0), width) });
      }}
      onResponderRelease={release}
      onResponderTerminate={release}
    >
      {offset > 0 && (
        <View style={[styles.actions, { width }]}>
          {actions.map(({ name, label, icon, fill }) => (
            <Touchable
              key={name}
              guarded
              style={[styles.action, { backgroundColor: fill }]}
              onPress={() => run(name)}
            >
              <Icon name={icon} color={colors.onFill} />
              <Text variant="tag" color={colors.onFill} maxFontSizeMultiplier={1.4}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
      <RowCard
        guarded
        style={[flat && styles.flatRow, style, offset > 0 && { left: -offset }]}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => run(nativeEvent.actionName)}
        onPress={offset > 0 ? () => settle(0) : onPress}
        {...rest}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginBottom: space.row, touchAction: 'pan-y' },
  flatTrack: { marginBottom: 0, borderTopWidth: 1, borderTopColor: colors.divider },
  flatRow: { minHeight: sizes.target, paddingHorizontal: 0, borderRadius: 0 },
  actions: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  action: {
    flex: 1,
    marginLeft: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radii.row,
  },
});
