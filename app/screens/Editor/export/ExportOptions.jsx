import { View } from "react-native";
import OptionRow from "../../../components/OptionRow";
import Section from "../../../components/Section";
import useProGate from "../../../hooks/useProGate";
import { FORMAT_NAMES, TIER_NAMES } from "../../../utils/exportCatalog";
import { listProLocks } from "../../../utils/tierLimits";
import styles from "./ExportOptions.styles";

const TIERS = [
  {
    exportTier: "original",
    label: TIER_NAMES.original,
    description: "Every pixel of your crop",
  },
  {
    exportTier: "social",
    label: TIER_NAMES.social,
    description: "The platform's own size, ready to upload",
  },
];

const FORMATS = [
  { format: "jpeg", label: FORMAT_NAMES.jpeg, description: "Small file" },
  { format: "png", label: FORMAT_NAMES.png, description: "Exact pixels" },
];

export default function ExportOptions({ session, onChange }) {
  const getGateProps = useProGate();

  return (
    <>
      <Section title="1 · Quality">
        <View role="radiogroup" aria-label="Quality" style={styles.tiers}>
          {TIERS.map(({ exportTier, ...text }) => {
            const changed = { ...session, exportTier };
            const requiresPro = listProLocks(changed).includes("resolution");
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
