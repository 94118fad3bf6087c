import { useState } from "react";
import { View } from "react-native";
import Choice from "./Choice";
import ChipRow from "./ChipRow";
import styles from "./ColorField.styles";
import CustomColorPicker from "./CustomColorPicker";
import Icon from "./Icon";

const SWATCHES = {
  White: "#ffffff",
  Black: "#000000",
  Ivory: "#f3ecdd",
  Stone: "#b9b2a6",
  Terracotta: "#c8623c",
  Gold: "#e0b04b",
  Forest: "#2f5244",
  Navy: "#1d2f4f",
};

/** Swatches and a full picker. `onPreview` is a worklet that receives colors during a drag. */
export default function ColorField({ label, color, onPreview, onChange }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCustom = !Object.values(SWATCHES).includes(color);

  return (
    <View>
      <View style={styles.row}>
        <Choice
          role="button"
          label={`Custom ${label.toLowerCase()}`}
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          style={styles.target}
        >
          <View style={[styles.ring, isCustom && styles.selectedRing]}>
            <Icon
              name="color-palette-outline"
              tone={isPickerOpen ? "accent" : "text"}
            />
          </View>
        </Choice>
        <ChipRow
          label={label}
          style={styles.swatches}
          contentStyle={styles.swatchRow}
        >
          {Object.entries(SWATCHES).map(([name, hex]) => (
            <Choice
              key={hex}
              label={name}
              isSelected={hex === color}
              onPress={() => onChange(hex)}
              style={styles.target}
            >
              <View style={[styles.ring, hex === color && styles.selectedRing]}>
                <View style={[styles.swatch, { backgroundColor: hex }]} />
              </View>
            </Choice>
          ))}
        </ChipRow>
      </View>
      {isPickerOpen && (
        <CustomColorPicker
          color={color}
          onPreview={onPreview}
          onChange={onChange}
        />
      )}
    </View>
  );
}
