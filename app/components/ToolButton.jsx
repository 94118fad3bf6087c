import { View } from "react-native";
import AppText from "./AppText";
import Choice from "./Choice";
import Icon from "./Icon";
import styles from "./ToolButton.styles";

/** Opens a panel. A dot marks a tool whose settings change the picture. `isHeader` lays it out as a section header. */
export default function ToolButton({
  tool,
  isActive = false,
  isOpen,
  isHeader = false,
  onPress,
}) {
  const tone = isOpen && !isHeader ? "accent" : "text";
  return (
    <Choice
      role="button"
      label={isActive ? `${tool.label}, active` : tool.label}
      aria-expanded={isOpen}
      onPress={onPress}
      style={isHeader ? styles.header : styles.button}
    >
      <View>
        <Icon name={tool.icon} tone={tone} />
        {isActive && <View style={styles.activeDot} />}
      </View>
      <AppText
        variant={isHeader ? "heading" : "micro"}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={isHeader ? 0 : 1.2}
        style={isHeader ? styles.headerLabel : styles.label}
      >
        {tool.shortLabel ?? tool.label}
      </AppText>
      {isHeader && (
        <Icon
          name={isOpen ? "chevron-up-outline" : "chevron-down-outline"}
          size={16}
          tone="textMuted"
        />
      )}
    </Choice>
  );
}
