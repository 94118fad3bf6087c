import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Icon from "../../components/Icon";
import useAnnouncement from "../../hooks/useAnnouncement";
import { getPurchaseMessage, PurchaseStatus } from "../../utils/purchaseResult";
import styles from "./PurchaseActions.styles";
import usePurchaseActions from "./usePurchaseActions";

export default function PurchaseActions() {
  const { price, activeRequest, result, startPurchase, startRestore } =
    usePurchaseActions();
  const message = result && getPurchaseMessage(result);
  const isPending = result?.status === PurchaseStatus.Pending;
  useAnnouncement(message);

  return (
    <View style={styles.actions}>
      {message && (
        <View role="alert" style={styles.notice}>
          <Icon
            name={isPending ? "time-outline" : "alert-circle-outline"}
            tone={isPending ? "accent" : "danger"}
          />
          <AppText variant="label" style={styles.noticeText}>
            {message}
          </AppText>
        </View>
      )}
      <Button
        label={price ? `Buy for ${price}` : "Buy"}
        loading={activeRequest === "buy"}
        disabled={activeRequest === "restore"}
        onPress={startPurchase}
      />
      <Button
        label="Restore Purchases"
        variant="text"
        isCompact
        loading={activeRequest === "restore"}
        disabled={activeRequest === "buy"}
        onPress={startRestore}
      />
    </View>
  );
}
