import { ScrollView, useWindowDimensions, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes } from "../theme";
import AppText from "./AppText";
import IconButton from "./IconButton";
import styles from "./Sheet.styles";

/** A modal sheet, shown for as long as it is mounted: at the bottom of a phone, centered on wider screens. */
export default function Sheet({
  title,
  onDismiss,
  footer,
  isScrollable = true,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isCentered = useWindowDimensions().width > sizes.contentMaxWidth;

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Back to the screen behind"
        style={isCentered ? styles.centeredWrapper : styles.bottomWrapper}
        contentContainerStyle={[
          styles.container,
          !isScrollable && styles.fullHeight,
        ]}
      >
        <View
          role="dialog"
          aria-label={title}
          style={[
            styles.sheet,
            isCentered
              ? styles.centeredSheet
              : { paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="title"
              numberOfLines={1}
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
      </Modal>
    </Portal>
  );
}
