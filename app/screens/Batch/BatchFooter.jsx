import { useNavigation } from "@react-navigation/native";
import { ScrollView, View } from "react-native";
import Button from "../../components/Button";
import Chip from "../../components/Chip";
import { useAppStore } from "../../context/AppContext";
import { isItemLoading } from "../../stores/batchItems";
import { countResults } from "../../utils/batchResults";
import { FORMAT_NAMES, TIER_NAMES } from "../../utils/exportCatalog";
import styles from "./BatchFooter.styles";
import BatchResult from "./BatchResult";
import BatchSummary from "./BatchSummary";
import useRunBatch from "./useRunBatch";

/** The last run's result, then the tier, the format and Start batch. */
export default function BatchFooter({ showsStatus, showsTiers, canShrink }) {
  const navigation = useNavigation();
  const { items, settings, isEdited, updateSettings } = useAppStore("batch");
  const runBatch = useRunBatch();
  const hasResult = countResults(items).pending === 0;
  const isFinished = hasResult && !isEdited;

  function renderChoices(field, namesByValue, itemStyle) {
    return Object.entries(namesByValue).map(([value, name]) => (
      <View key={value} style={itemStyle}>
        <Chip
          label={name}
          isSelected={settings[field] === value}
          onPress={() => updateSettings({ [field]: value })}
        />
      </View>
    ));
  }

  return (
    <View style={[styles.footer, canShrink && styles.shrinkingFooter]}>
      <ScrollView
        bounces={false}
        style={styles.details}
        contentContainerStyle={styles.detailsContent}
      >
        {showsStatus && hasResult && <BatchResult />}
        {showsStatus && !isFinished && <BatchSummary />}
        {showsTiers && (
          <View role="radiogroup" aria-label="Quality" style={styles.tiers}>
            {renderChoices("exportTier", TIER_NAMES, styles.growingItem)}
          </View>
        )}
      </ScrollView>
      <View style={styles.actionRow}>
        <View role="radiogroup" aria-label="Format" style={styles.formats}>
          {renderChoices("format", FORMAT_NAMES)}
        </View>
        {isFinished ? (
          <Button
            label="Done"
            onPress={() => navigation.goBack()}
            style={styles.growingItem}
          />
        ) : (
          <Button
            label="Start batch"
            disabled={items.some(isItemLoading)}
            onPress={() => runBatch(items)}
            style={styles.growingItem}
          />
        )}
      </View>
    </View>
  );
}
