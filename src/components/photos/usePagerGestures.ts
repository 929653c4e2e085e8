import { useRef, useState } from 'react';
import { Animated } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { durationsMs } from '../../themes/tokens';
import { useReducedMotion } from '../motion/useReducedMotion';
import {
  clampValue,
  getPageStep,
  NO_ZOOM,
  scaleZoom,
  translateZoom,
  type Size,
  type Zoom,
} from './zoom-geometry';

interface PagerOptions {
  pageCount: number;
  initialIndex: number;
  viewport: Size;
}

interface PagerGestures {
  gesture: ComposedGesture;
  pageIndex: number;
  showPage: (index: number) => void;
  resetZoom: () => void;
  /** `position` is the fractional page index; the others transform the current page. */
  animatedValues: Record<'position' | keyof Zoom, Animated.Value>;
}

const DOUBLE_TAP_SCALE = 2.5;
const MAX_OVERSCROLL_PAGES = 0.12;

export function usePagerGestures({
  pageCount,
  initialIndex,
  viewport,
}: PagerOptions): PagerGestures {
  const isMotionReduced = useReducedMotion();
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [animatedValues] = useState(() => ({
    position: new Animated.Value(initialIndex),
    scale: new Animated.Value(1),
    x: new Animated.Value(0),
    y: new Animated.Value(0),
  }));
  const zoomRef = useRef(NO_ZOOM);
  const isSwipingRef = useRef(false);

  function animateValue(value: Animated.Value, toValue: number): void {
    Animated.timing(value, {
      toValue,
      duration: isMotionReduced ? 0 : durationsMs.medium,
      useNativeDriver: true,
    }).start();
  }

  function setZoom(zoom: Zoom): void {
    zoomRef.current = zoom;
    animatedValues.scale.setValue(zoom.scale);
    animatedValues.x.setValue(zoom.x);
    animatedValues.y.setValue(zoom.y);
  }

  function animateZoom(zoom: Zoom): void {
    zoomRef.current = zoom;
    animateValue(animatedValues.scale, zoom.scale);
    animateValue(animatedValues.x, zoom.x);
    animateValue(animatedValues.y, zoom.y);
  }

  function showPage(index: number): void {
    const nextIndex = clampValue(index, 0, pageCount - 1);
    animateValue(animatedValues.position, nextIndex);
    if (nextIndex !== pageIndex) {
      setZoom(NO_ZOOM);
      setPageIndex(nextIndex);
    }
  }

  const pan = usePanGesture({
    averageTouches: true,
    onActivate: event => {
      isSwipingRef.current =
        zoomRef.current.scale === 1 && event.numberOfPointers === 1;
    },
    onUpdate: event => {
      if (isSwipingRef.current) {
        const position = pageIndex - event.translationX / viewport.width;
        animatedValues.position.setValue(
          clampValue(
            position,
            -MAX_OVERSCROLL_PAGES,
            pageCount - 1 + MAX_OVERSCROLL_PAGES,
          ),
        );
      } else {
        setZoom(
          translateZoom(
            zoomRef.current,
            { x: event.changeX, y: event.changeY },
            viewport,
          ),
        );
      }
    },
    onDeactivate: event => {
      if (isSwipingRef.current) {
        isSwipingRef.current = false;
        showPage(
          pageIndex +
            getPageStep(event.translationX, event.velocityX, viewport.width),
        );
      }
    },
  });

  const pinch = usePinchGesture({
    onActivate: () => {
      isSwipingRef.current = false;
      showPage(pageIndex);
    },
    onUpdate: event => {
      setZoom(
        scaleZoom(
          zoomRef.current,
          event.scaleChange,
          { x: event.focalX, y: event.focalY },
          viewport,
        ),
      );
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: event => {
      animateZoom(
        zoomRef.current.scale > 1
          ? NO_ZOOM
          : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, event, viewport),
      );
    },
  });

  const gesture = useSimultaneousGestures(pan, pinch, doubleTap);
  return {
    gesture,
    pageIndex,
    showPage,
    resetZoom: () => setZoom(NO_ZOOM),
    animatedValues,
  };
}
