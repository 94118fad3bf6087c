import { useNavigation } from "@react-navigation/native";
import { KeyboardAvoidingView, View } from "react-native";
import { Portal } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";
import AppText from "./AppText";
import IconButton from "./IconButton";
import styles from "./Screen.styles";

/**
 * A screen's safe area, with a header (Back, `title`, `actions`) when it has a title.
 * It hosts its own sheets, so a screen pushed from a sheet covers that sheet.
 */
export default function Screen({ title, actions, edges, style, children }) {
  const navigation = useNavigation();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={styles.screen}>
        <Portal.Host>
          <SafeAreaView
            role="main"
            edges={edges}
            style={[styles.screen, style]}
          >
            {title && (
              <View style={styles.header}>
                <IconButton
                  icon="chevron-back-outline"
                  label="Back"
                  onPress={() => navigation.goBack()}
                />
                <AppText
                  role="heading"
                  variant="title"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.5}
                  style={styles.title}
                >
                  {title}
                </AppText>
                {actions}
              </View>
            )}
            {children}
          </SafeAreaView>
        </Portal.Host>
      </View>
    </KeyboardAvoidingView>
  );
}
