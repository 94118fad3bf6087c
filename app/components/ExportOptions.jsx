import { View } from "react-native";
import useProGate from "../hooks/useProGate";
import { listProLocks } from "../utils/tierLimits";
import styles from "./ExportOptions.styles";
import OptionRow from "./OptionRow";
import Section from "./Section";

const TIERS = [
  {
    exportTier: "original",
    label: "Original full size",
    description: "Every pixel of your crop",
  },
  {
    exportTier: "social",
    label: "Social optimized",
    description: "The platform's own size, ready to upload",
  },
];

const FORMATS = [
  { format: "jpeg", label: "JPEG", description: "Small file" },
  { format: "png", label: "PNG", description: "Exact pixels" },
];

/** The tier, then the format. A batch sets `locksTier` false, because it skips large photos one by one. */
export default function ExportOptions({ session, onChange, locksTier = true }) {
  const getGateProps = useProGate();

  return (
    <>
      <Section title="1 · Quality">
        <View role="radiogroup" aria-label="Quality" style={styles.tiers}>
          {TIERS.map(({ exportTier, ...text }) => {
            const changed = { ...session, exportTier };
            const requiresPro =
              locksTier && listProLocks(changed).includes("resolution");
            return (
              <OptionRow
                key={exportTier}
                isSelected={exportTier === session.exportTier}
                {...text}
                {...getGateProps(requiresPro, () => onChange(changed))}
              />
            );
          })}
        </View>
      </Section>
      <Section title="2 · Format">
        <View role="radiogroup" aria-label="Format" style={styles.formats}>
          {FORMATS.map(({ format, ...text }) => (
            <OptionRow
              key={format}
              isSelected={format === session.format}
              onPress={() => onChange({ ...session, format })}
              style={styles.format}
              {...text}
            />
          ))}
        </View>
      </Section>
    </>
  );
}
