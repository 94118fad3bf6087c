import { Pressable, ScrollView, useWindowDimensions, View } from "react-native";
import { Portal } from "react-native-paper";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useAndroidBack from "../hooks/useAndroidBack";
import useDoubleTapGuard from "../hooks/useDoubleTapGuard";
import { sizes } from "../theme";
import AppText from "./AppText";
import IconButton from "./IconButton";
import styles from "./Sheet.styles";

/**
 * A modal sheet, shown for as long as it is mounted: at the bottom of a phone, centered on wider screens.
 * Paper's Modal does not serve here: on iOS its content cannot shrink, so a long sheet would not scroll.
 */
export default function Sheet({
  title,
  onDismiss,
  footer,
  isScrollable = true,
  scrollViewRef,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isCentered = useWindowDimensions().width > sizes.contentMaxWidth;
  const bottomInset = { paddingBottom: insets.bottom };
  const handleBackdropPress = useDoubleTapGuard(onDismiss);
  useAndroidBack(onDismiss);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        entering={FadeIn.duration(150)}
        onAccessibilityEscape={onDismiss}
        style={[
          styles.layer,
          { paddingTop: insets.top },
          isCentered && [styles.centeredLayer, bottomInset],
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={handleBackdropPress}
          style={styles.backdrop}
        />
        <View
          style={[
            styles.sheet,
            isCentered ? styles.centeredSheet : bottomInset,
            !isScrollable && styles.fullHeight,
          ]}
        >
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="title"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              icon="close-outline"
              label="Dismiss"
              onPress={onDismiss}
            />
          </View>
          {isScrollable ? (
            <ScrollView
              ref={scrollViewRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </Animated.View>
    </Portal>
  );
}
