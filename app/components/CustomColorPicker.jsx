import { colord } from "colord";
import { useState } from "react";
import ColorPicker, { HueSlider, Panel1 } from "reanimated-color-picker";
import styles from "./CustomColorPicker.styles";
import TextField from "./TextField";

const HEX_COLOR_PATTERN = /^#?([0-9a-f]{6})$/i;

export default function CustomColorPicker({ color, onPreview, onChange }) {
  const [typedText, setTypedText] = useState(null);

  function previewColor({ hex }) {
    "worklet";
    onPreview?.(hex.slice(0, 7));
  }

  function changeText(text) {
    setTypedText(text);
    const match = HEX_COLOR_PATTERN.exec(text.trim());
    if (match) onChange(colord(`#${match[1]}`).toHex());
  }

  return (
    <ColorPicker
      value={color}
      thumbSize={26}
      sliderThickness={30}
      boundedThumb
      onChange={previewColor}
      onCompleteJS={({ hex }) => onChange(colord(hex).toHex())}
      style={styles.picker}
    >
      <Panel1 accessibilityLabel="Shade" style={styles.shadePanel} />
      <HueSlider accessibilityLabel="Hue" style={styles.hueSlider} />
      <TextField
        label="Hex code"
        hint="Six digits, such as #FF9466"
        autoCapitalize="characters"
        autoCorrect={false}
        value={typedText ?? color.toUpperCase()}
        onChangeText={changeText}
        onBlur={() => setTypedText(null)}
      />
    </ColorPicker>
  );
}
