import { launchImageLibraryAsync } from "expo-image-picker";
import { useStore } from "zustand";
import { sendColdShare, sendShare } from "../services/browserShare";
import ControlGroup from "./ControlGroup";
import DevButton from "./DevButton";

const FAULT_LABELS = {
  isPickerDenied: "Picker denied",
  isLibraryDenied: "Library denied",
  isStorageFull: "Storage full",
};

export default function BrowserControls({ standInStore }) {
  const state = useStore(standInStore);

  async function chooseAndSendPhotos(sendItems) {
    standInStore.setState({ isPanelOpen: false });
    const { assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: true,
    });
    if (assets) await sendItems(assets.map((asset) => asset.file));
  }

  function sendLink() {
    standInStore.setState({ isPanelOpen: false });
    sendShare([`${window.location.origin}/shared-link.jpg`]);
  }

  return (
    <>
      <ControlGroup title="Another app shares">
        <DevButton
          label="Photos"
          onPress={() => chooseAndSendPhotos(sendShare)}
        />
        <DevButton
          label="Photos at a cold start"
          onPress={() => chooseAndSendPhotos(sendColdShare)}
        />
        <DevButton label="Only a link" onPress={sendLink} />
      </ControlGroup>
      <ControlGroup title="Faults">
        {Object.entries(FAULT_LABELS).map(([key, label]) => (
          <DevButton
            key={key}
            role="checkbox"
            label={label}
            aria-checked={state[key]}
            isHighlighted={state[key]}
            onPress={() => standInStore.setState({ [key]: !state[key] })}
          />
        ))}
      </ControlGroup>
    </>
  );
}
