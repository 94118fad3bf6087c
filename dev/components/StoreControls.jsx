import { useStore } from "zustand";
import { PurchaseStatus } from "../../app/utils/purchaseResult";
import { STORE_MODES } from "../standInStore";
import ControlGroup from "./ControlGroup";
import DevButton from "./DevButton";

export default function StoreControls({ standInStore }) {
  const selectedMode = useStore(standInStore, (state) => state.storeMode);
  const setAccountStatus = (accountStatus) =>
    standInStore.setState({ accountStatus, isPanelOpen: false });

  return (
    <>
      <ControlGroup title="The store answers with">
        {STORE_MODES.map((storeMode) => (
          <DevButton
            key={storeMode}
            role="radio"
            label={storeMode}
            aria-checked={storeMode === selectedMode}
            isHighlighted={storeMode === selectedMode}
            onPress={() => standInStore.setState({ storeMode })}
          />
        ))}
      </ControlGroup>
      <ControlGroup title="The store sends">
        <DevButton
          label="An approval"
          onPress={() => setAccountStatus(PurchaseStatus.Owned)}
        />
        <DevButton
          label="A refund"
          onPress={() => setAccountStatus(PurchaseStatus.Revoked)}
        />
      </ControlGroup>
    </>
  );
}
