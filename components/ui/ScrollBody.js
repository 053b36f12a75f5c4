import { createContext, useImperativeHandle, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, space } from '../../theme';

/** `scrollIntoView(view)` scrolls once. `keepVisible(view)` goes on until its result is called. */
export const ScrollIntoViewContext = createContext(null);

/** A scrolling body that keeps the field in use in view as the keyboard takes its room. */
export default function ScrollBody({ ref, testID, fills, children, contentStyle }) {
  const scroller = useRef(null);
  const content = useRef(null);
  const viewport = useRef({ top: 0, height: 0 });
  const activeView = useRef(null);

  const scrollIntoView = (view) =>
    view?.measureLayout(content.current, (_x, y, _width, height) => {
      const { top, height: room } = viewport.current;
      const wanted = Math.min(y, Math.max(top, y + height + space.sm - room));
      if (room > 0 && wanted !== top) scroller.current?.scrollTo({ y: wanted, animated: false });
    });
  useImperativeHandle(ref, () => ({ scrollIntoView }));

  const keepVisible = (view) => {
    activeView.current = view;
    scrollIntoView(view);
    return () => {
      if (activeView.current === view) activeView.current = null;
    };
  };

  return (
    <ScrollView
      ref={scroller}
      testID={testID}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={fills && styles.filling}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        scrollIntoView(activeView.current);
      }}
    >
      <View
        ref={content}
        collapsable={false}
        onLayout={() => scrollIntoView(activeView.current)}
        style={[styles.content, contentStyle]}
      >
        <ScrollIntoViewContext value={{ scrollIntoView, keepVisible }}>
          {children}
        </ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It takes what a footer leaves, but keeps room for one field.
  // With a minHeight, Yoga would overflow instead.
  filling: { flexBasis: sizes.field + space.xl, flexGrow: 1, flexShrink: 0 },
  content: {
    gap: space.gutter,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
});
