import { View } from "react-native";
import AppText from "../AppText";
import Choice from "../Choice";
import Icon from "../Icon";
import styles from "./PreviewTabBar.styles";
import { PREVIEW_TABS } from "./previewTabs";

/** Tabs are as wide as their labels need: six equal columns would truncate "Immersive" at 320 pt. */
export default function PreviewTabBar({
  selectedName,
  onSelect,
  isVertical = false,
}) {
  return (
    <View
      role="tablist"
      aria-label="Preview layout"
      style={isVertical ? styles.rail : styles.bar}
    >
      {PREVIEW_TABS.map(({ name, icon }) => {
        const isSelected = name === selectedName;
        const tone = isSelected ? "accent" : "textMuted";
        return (
          <Choice
            key={name}
            role="tab"
            label={name}
            isSelected={isSelected}
            onPress={() => onSelect(name)}
            style={isVertical ? styles.railTab : styles.barTab}
          >
            <Icon name={icon} tone={tone} />
            <AppText
              variant={isVertical ? "label" : "micro"}
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {name}
            </AppText>
          </Choice>
        );
      })}
    </View>
  );
}
