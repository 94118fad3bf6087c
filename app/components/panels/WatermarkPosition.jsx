import { View } from "react-native";
import { Path, Rect } from "react-native-svg";
import { DIALS } from "../../utils/dialCatalog";
import Dial from "../Dial";
import GlyphChoice from "../GlyphChoice";
import SwitchRow from "../SwitchRow";
import AnchorGrid from "./AnchorGrid";
import styles from "./Panel.styles";

const LAYOUTS = [
  { layout: "single", label: "Single", glyphPath: "M12 18h6" },
  {
    layout: "tileDiagonal",
    label: "Tiled diagonal",
    glyphPath: "M6 10l4-4M14 10l4-4M6 18l4-4M14 18l4-4",
  },
  {
    layout: "tileVertical",
    label: "Tiled vertical",
    glyphPath: "M6 7h4M14 7h4M6 12h4M14 12h4M6 17h4M14 17h4",
  },
];

export default function WatermarkPosition({ edit }) {
  const { watermark } = edit.session;

  return (
    <>
      <View role="radiogroup" aria-label="Layout" style={styles.choiceRow}>
        {LAYOUTS.map(({ layout, label, glyphPath }) => (
          <GlyphChoice
            key={layout}
            label={label}
            isSelected={layout === watermark.layout}
            onPress={() => edit.commitSettings("watermark", { layout })}
          >
            <Rect
              x={2}
              y={2}
              width={20}
              height={20}
              rx={3}
              fill="none"
              stroke="currentColor"
            />
            <Path
              d={glyphPath}
              stroke="currentColor"
              strokeWidth={1.6}
              strokeLinecap="round"
            />
          </GlyphChoice>
        ))}
      </View>
      {watermark.layout === "single" ? (
        <>
          <Dial dial={DIALS.margin} edit={edit} />
          <AnchorGrid
            anchor={watermark.anchor}
            onSelect={(anchor) => edit.commitSettings("watermark", { anchor })}
          />
          <SwitchRow
            label="Keep clear of buttons"
            description="Stays inside the safe area of stories, banners and avatars"
            value={watermark.keepClear}
            onValueChange={(keepClear) =>
              edit.commitSettings("watermark", { keepClear })
            }
          />
        </>
      ) : (
        <Dial dial={DIALS.tileSpacing} edit={edit} />
      )}
    </>
  );
}
