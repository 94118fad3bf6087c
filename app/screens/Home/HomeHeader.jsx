import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { View } from "react-native";
import markImage from "../../../assets/splash-icon.png";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import IconButton from "../../components/IconButton";
import { useAppStore } from "../../context/AppContext";
import styles from "./HomeHeader.styles";

export default function HomeHeader() {
  const navigation = useNavigation();
  const isPro = useAppStore("entitlement", (state) => state.isPro);

  return (
    <View style={styles.header}>
      <View style={styles.wordmark}>
        <Image accessibilityLabel="" source={markImage} style={styles.mark} />
        <AppText
          role="heading"
          variant="display"
          maxFontSizeMultiplier={1}
          style={styles.name}
        >
          Matboard
        </AppText>
      </View>
      {isPro ? (
        <View style={styles.badge}>
          <AppText variant="label" tone="accent" maxFontSizeMultiplier={1.5}>
            Pro
          </AppText>
        </View>
      ) : (
        <Button
          label="Unlock"
          variant="link"
          isCompact
          onPress={() => navigation.navigate("Unlock")}
        />
      )}
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate("Settings")}
      />
    </View>
  );
}
