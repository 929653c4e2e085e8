import { useState, type JSX, type ReactNode } from 'react';
import {
  Animated,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { PageDots } from './PageDots';
import { usePagerGestures } from './usePagerGestures';

export interface ZoomablePagerProps {
  pageCount: number;
  renderPage: (index: number) => ReactNode;
  initialIndex?: number;
  /** Raises the page dots above content that overlays the pager. */
  dotsBottomInset?: number;
}

/** Fills its parent. Change its `key` to show another set of pages. */
export function ZoomablePager({
  pageCount,
  renderPage,
  initialIndex = 0,
  dotsBottomInset = 0,
}: ZoomablePagerProps): JSX.Element {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const { gesture, pageIndex, showPage, resetZoom, animatedValues } =
    usePagerGestures({
      pageCount,
      initialIndex,
      viewport,
    });
  const { position, scale, x, y } = animatedValues;
  const mountedIndexes = [pageIndex - 1, pageIndex, pageIndex + 1].filter(
    index => index >= 0 && index < pageCount,
  );

  function handleLayout(event: LayoutChangeEvent): void {
    setViewport(event.nativeEvent.layout);
    // The zoom's offset is valid only for the viewport that it was clamped to.
    resetZoom();
  }

  return (
    // Android needs a gesture root inside a Modal; a nested root is harmless elsewhere.
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={handleLayout} style={styles.fill}>
          {mountedIndexes.map(index => {
            const isCurrent = index === pageIndex;
            const translateX = position.interpolate({
              inputRange: [index, index + 1],
              outputRange: [0, -viewport.width],
            });
            return (
              <Animated.View
                key={index}
                aria-hidden={!isCurrent}
                style={[
                  StyleSheet.absoluteFill,
                  styles.page,
                  isCurrent && styles.currentPage,
                  { transform: [{ translateX }] },
                ]}
              >
                <Animated.View
                  style={[
                    styles.fill,
                    isCurrent && {
                      transform: [
                        { translateX: x },
                        { translateY: y },
                        { scale },
                      ],
                    },
                  ]}
                >
                  {renderPage(index)}
                </Animated.View>
              </Animated.View>
            );
          })}
        </View>
      </GestureDetector>
      {pageCount > 1 && (
        <View style={[styles.dots, { bottom: dotsBottomInset }]}>
          <PageDots
            pageCount={pageCount}
            pageIndex={pageIndex}
            onSelect={showPage}
          />
        </View>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  page: { overflow: 'hidden' },
  // All pages coincide until the first layout.
  currentPage: { zIndex: 1 },
  dots: { position: 'absolute', alignSelf: 'center' },
});
