import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { createContext, useLayoutEffect, useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OpeningGuard } from './DoubleTapGuard';
import IconButton from './IconButton';
import Text from './Text';
import useBackButton from './useBackButton';
import { t } from '../../i18n';
import { colors, radii, sizes, space } from '../../theme';

const HANDLE_HEIGHT = 20;
const SLIDE_MS = 200;
const SHORT_UNDER = 420;

function Handle() {
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

/** Whether the keyboard, or a small screen, leaves the sheet little room. */
export const IsSheetShortContext = createContext(false);

/**
 * The frame of every sheet, open while it is mounted. It sizes to its content unless given a `height`,
 * and never outgrows the screen. While `preventDrag` it cannot be dragged away, but `onClose` still hears
 * the other ways out.
 */
export default function Sheet({
  title,
  subtitle,
  height,
  preventDrag,
  keepKeyboard,
  guardMs = SLIDE_MS,
  onClose,
  children,
}) {
  const { top, bottom } = useSafeAreaInsets();
  const screen = useWindowDimensions();
  const [room, setRoom] = useState(screen.height);
  const maxHeight = room - top - space.sm - HANDLE_HEIGHT;
  const isShort = maxHeight < SHORT_UNDER * screen.fontScale;

  // A field of the screen behind must not keep taking keys.
  useLayoutEffect(() => {
    if (!keepKeyboard) Keyboard.dismiss();
  }, [keepKeyboard]);

  useBackButton(onClose);

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        style={styles.backdrop}
        onPress={onClose}
      />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose={!preventDrag}
        enableContentPanningGesture={false}
        // A browser scrolls to a focused field while it is still sliding in.
        animateOnMount={Platform.OS !== 'web'}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        handleComponent={Handle}
        backgroundComponent={Background}
        onClose={onClose}
      >
        <BottomSheetView>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[
              styles.column,
              { maxHeight, paddingBottom: bottom },
              height && { height: Math.min(height * screen.fontScale + bottom, maxHeight) },
            ]}
          >
            <View style={styles.heading}>
              <View style={styles.titles}>
                <Text variant={isShort ? 'heading' : 'title'} heading={1}>
                  {title}
                </Text>
                {subtitle && (
                  <Text variant="caption" muted numberOfLines={isShort ? 1 : undefined}>
                    {subtitle}
                  </Text>
                )}
              </View>
              <IconButton
                testID="sheet-close"
                flat
                icon="close"
                label={t('action.close')}
                onPress={onClose}
              />
            </View>
            <IsSheetShortContext value={isShort}>{children}</IsSheetShortContext>
          </View>
        </BottomSheetView>
      </BottomSheet>
      <OpeningGuard duration={guardMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 38, height: 4, borderRadius: radii.pill, backgroundColor: colors.outline },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    paddingBottom: space.sm,
  },
  titles: { flex: 1, alignSelf: 'center' },
});
