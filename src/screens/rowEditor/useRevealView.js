import { useCallback, useRef } from 'react';

/**
 * The system keeps the caret above the keyboard, but not the error below it.
 * `revealView(view)` scrolls the ScrollView that has `scrollProps` until the
 * bottom of `view` shows.
 */
export function useRevealView() {
  const scrollViewRef = useRef(null);
  const viewportHeightRef = useRef(0);
  const scrollOffsetRef = useRef(0);

  const revealView = useCallback(view => {
    view.measureLayout(
      scrollViewRef.current.getInnerViewRef(),
      (_left, top, _width, height) => {
        const requiredOffset = Math.min(
          top + height - viewportHeightRef.current,
          top,
        );
        if (requiredOffset > scrollOffsetRef.current) {
          scrollViewRef.current?.scrollTo({ y: requiredOffset });
        }
      },
    );
  }, []);

  const scrollProps = {
    ref: scrollViewRef,
    scrollEventThrottle: 100,
    onLayout({ nativeEvent }) {
      viewportHeightRef.current = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      scrollOffsetRef.current = nativeEvent.contentOffset.y;
    },
  };
  return { scrollProps, revealView };
}
