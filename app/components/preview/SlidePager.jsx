import { clamp, range } from "es-toolkit";
import { useImperativeHandle, useRef } from "react";
import { ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

/** Swipeable slides. `ref` receives `{ scrollToSlide(index) }`. */
export default function SlidePager({
  ref,
  width,
  height,
  slideIndex,
  slideCount,
  onSlideChange,
  renderSlide,
}) {
  const scrollViewRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  function scrollToSlide(index, animated) {
    scrollViewRef.current.scrollTo({ x: index * width, animated });
  }

  function handleScroll({ nativeEvent }) {
    // A scroll view that a resize replaced can still report once, with no width and no offset.
    if (nativeEvent.layoutMeasurement.width === 0) return;
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / width);
    onSlideChange(clamp(nearestIndex, 0, slideCount - 1));
  }

  useImperativeHandle(ref, () => ({
    scrollToSlide: (index) => scrollToSlide(index, !isMotionReduced),
  }));

  return (
    <ScrollView
      // A resize starts a new scroll view: the old offset would be read as another slide.
      key={width}
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onContentSizeChange={() => scrollToSlide(slideIndex, false)}
    >
      {range(slideCount).map((index) => (
        <View
          key={index}
          // On a flattened view, a change of aria-hidden would detach the canvas during the swipe.
          collapsable={false}
          aria-hidden={index !== slideIndex}
          style={{ width, height }}
        >
          {/* Each slide holds a GPU surface, so only those that a swipe can reveal are mounted. */}
          {Math.abs(index - slideIndex) <= 1 && renderSlide(index)}
        </View>
      ))}
    </ScrollView>
  );
}
