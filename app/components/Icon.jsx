import Ionicons from "@expo/vector-icons/Ionicons";
import { colors, sizes } from "../theme";

/** A decorative Ionicons glyph, such as "close-outline". `tone` is a key of the theme's colors. */
export default function Icon({
  name,
  size = sizes.icon,
  tone = "text",
  color = colors[tone],
  style,
}) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={color} style={style} />
  );
}
