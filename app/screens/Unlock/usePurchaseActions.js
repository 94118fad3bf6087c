import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useAppStore, useStores } from "../../context/AppContext";
import { getPurchaseMessage, PurchaseStatus } from "../../utils/purchaseResult";

/** Buy and restore, with the last `result` that left the user on the free tier. */
export default function usePurchaseActions() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { notices } = useStores();
  const { isPro, price, activeRequest, loadPrice, buyPro, restorePurchases } =
    useAppStore("entitlement");
  const [result, setResult] = useState(null);

  // Also after each result, because the connection may have come back since the screen opened.
  useEffect(() => {
    loadPrice();
  }, [loadPrice, result]);

  // Watching `isPro` also covers a late success and the approval of a pending purchase.
  useEffect(() => {
    if (!isPro || !isFocused) return;
    notices.getState().showToast({
      message: getPurchaseMessage({ status: PurchaseStatus.Owned }),
    });
    navigation.goBack();
  }, [isPro, isFocused, navigation, notices]);

  async function sendRequest(request) {
    setResult(null);
    setResult(await request());
  }

  return {
    price,
    activeRequest,
    result: isPro ? null : result,
    startPurchase: () => sendRequest(buyPro),
    startRestore: () => sendRequest(restorePurchases),
  };
}
