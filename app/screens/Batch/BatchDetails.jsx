import { useNavigation } from "@react-navigation/native";
import { groupBy, partition } from "es-toolkit";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Sheet from "../../components/Sheet";
import { useAppStore } from "../../context/AppContext";
import { predictResult } from "../../utils/batchResults";
import ReasonList from "./ReasonList";
import useRunBatch from "./useRunBatch";

/** Why each photo failed or was skipped. A retry uses the current settings and leaves the saved photos alone. */
export default function BatchDetails({ onDismiss }) {
  const navigation = useNavigation();
  const { items, settings, updateSettings } = useAppStore("batch");
  const isPro = useAppStore("entitlement", (state) => state.isPro);
  const runBatch = useRunBatch();

  const explainedItems = items.filter((item) => item.reason);
  const {
    failed = [],
    skipped = [],
    saved = [],
  } = groupBy(explainedItems, (item) => item.status);
  const [lockedItems, allowedItems] = partition(
    skipped,
    (item) => predictResult(item, settings, isPro).status === "skipped",
  );

  function saveLockedItemsAsSocial() {
    updateSettings({ exportTier: "social" });
    runBatch(lockedItems);
  }

  const footer = (
    <>
      {failed.length > 0 && (
        <Button label="Retry failed" onPress={() => runBatch(failed)} />
      )}
      {allowedItems.length > 0 && (
        <Button
          label="Save skipped"
          variant={failed.length > 0 ? "secondary" : "primary"}
          onPress={() => runBatch(allowedItems)}
        />
      )}
      {lockedItems.length > 0 && (
        <>
          <Button
            label="Save skipped at Social size"
            variant="secondary"
            onPress={saveLockedItemsAsSocial}
          />
          <Button
            label="Unlock Pro"
            variant="link"
            onPress={() => navigation.navigate("Unlock")}
          />
        </>
      )}
    </>
  );

  return (
    <Sheet
      title="Details"
      onDismiss={onDismiss}
      footer={failed.length + skipped.length > 0 && footer}
    >
      {explainedItems.length === 0 && (
        <AppText tone="textMuted">Every photo is in your library.</AppText>
      )}
      <ReasonList title="Failed" items={failed} />
      <ReasonList title="Skipped" items={skipped} />
      <ReasonList title="Saved with a warning" items={saved} />
    </Sheet>
  );
}
