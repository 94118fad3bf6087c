import { KeyboardAvoidingView, Modal, ScrollView, Text } from "react-native";
import DevButton from "./DevButton";
import styles from "./devStyles";

export default function DevDialog({
  title,
  closeLabel = "Done",
  onClose,
  children,
}) {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView
          style={styles.dialog}
          contentContainerStyle={styles.dialogContent}
          keyboardShouldPersistTaps="handled"
        >
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          {children}
          <DevButton label={closeLabel} onPress={onClose} />
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
