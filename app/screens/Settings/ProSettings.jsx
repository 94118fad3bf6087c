import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useAppStore, useStores } from "../../context/AppContext";
import useAnnouncement from "../../hooks/useAnnouncement";
import { getPurchaseMessage } from "../../utils/purchaseResult";
import SettingsGroup from "./SettingsGroup";
import SettingsRow from "./SettingsRow";

export default function ProSettings() {
  const navigation = useNavigation();
  const { entitlement } = useStores();
  const isPro = useAppStore("entitlement", (state) => state.isPro);
  const isRestoring = useAppStore(
    "entitlement",
    (state) => state.activeRequest === "restore",
  );
  const [restoreMessage, setRestoreMessage] = useState(null);
  useAnnouncement(restoreMessage);

  async function restorePurchases() {
    setRestoreMessage(null);
    const result = await entitlement.getState().restorePurchases();
    setRestoreMessage(getPurchaseMessage(result));
  }

  function openUnlock() {
    // A purchase would make "Nothing to restore" untrue.
    setRestoreMessage(null);
    navigation.navigate("Unlock");
  }

  return (
    <SettingsGroup title="Matboard Pro">
      {isPro ? (
        <SettingsRow
          label="Pro is active"
          description="Thank you for supporting Matboard."
          tone="accent"
          icon="checkmark-circle-outline"
        />
      ) : (
        <SettingsRow
          label="Unlock Pro"
          description="Banner presets, Strip all and full size above 12 MP."
          icon="chevron-forward-outline"
          onPress={openUnlock}
        />
      )}
      <SettingsRow
        label="Restore Purchases"
        description={restoreMessage}
        isBusy={isRestoring}
        onPress={restorePurchases}
      />
    </SettingsGroup>
  );
}
