import { ScrollView, useWindowDimensions, View } from "react-native";
import AppText from "../../components/AppText";
import Screen from "../../components/Screen";
import ProFeatureList from "./ProFeatureList";
import ProIllustration from "./ProIllustration";
import PurchaseActions from "./PurchaseActions";
import styles from "./UnlockScreen.styles";

// In a shorter window the illustration would push the features out of view.
const MIN_ILLUSTRATED_HEIGHT = 640;

export default function UnlockScreen() {
  const { width, height } = useWindowDimensions();
  const isShort = height < MIN_ILLUSTRATED_HEIGHT;
  const hasColumns = isShort && width > height;

  return (
    <Screen title="Matboard Pro">
      <View style={hasColumns ? styles.columns : styles.stack}>
        <ScrollView
          tabIndex={0}
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          {!isShort && (
            <View style={styles.illustration}>
              <View style={styles.illustrationFill}>
                <ProIllustration />
              </View>
            </View>
          )}
          <View style={styles.introduction}>
            <AppText variant="display" maxFontSizeMultiplier={1.3}>
              Every size, every&nbsp;pixel
            </AppText>
            <AppText tone="textMuted">
              Pay once. No subscription, no account.
            </AppText>
          </View>
          <ProFeatureList />
        </ScrollView>
        <View style={hasColumns && styles.sidebar}>
          <PurchaseActions />
        </View>
      </View>
    </Screen>
  );
}
