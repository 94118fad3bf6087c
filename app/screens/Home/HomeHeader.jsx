import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import IconButton from "../../components/IconButton";
import { useAppStore } from "../../context/AppContext";
import { colors } from "../../theme";
import styles from "./HomeHeader.styles";

export default function HomeHeader() {
  const navigation = useNavigation();
  const isPro = useAppStore("entitlement", (state) => state.isPro);

  return (
    <View style={styles.header}>
      <View style={styles.wordmark}>
        <Svg aria-hidden width={22} height={27} viewBox="0 0 22 27">
          <Rect width={22} height={27} rx={3.5} fill={colors.text} />
          <Rect
            x={4}
            y={4}
            width={14}
            height={15}
            rx={1}
            fill={colors.accent}
          />
        </Svg>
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
