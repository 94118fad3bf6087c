import { useWindowDimensions, View } from "react-native";
import Screen from "../../components/Screen";
import { useAppStore } from "../../context/AppContext";
import BatchControls from "./BatchControls";
import BatchHeadline from "./BatchHeadline";
import BatchProgress from "./BatchProgress";
import styles from "./BatchScreen.styles";
import ContactSheet from "./ContactSheet";
import useBatchLifetime from "./useBatchLifetime";

export default function BatchScreen() {
  const hasItems = useAppStore("batch", (state) => state.items.length > 0);
  const isRunning = useAppStore("batch", (state) => state.isRunning);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  useBatchLifetime();

  return (
    <Screen title="Batch" actions={hasItems && <BatchHeadline />}>
      {hasItems && (
        <View style={isLandscape ? styles.row : styles.column}>
          <ContactSheet />
          <View
            style={isLandscape ? styles.sideControls : styles.bottomControls}
          >
            {isRunning ? (
              <BatchProgress />
            ) : (
              <BatchControls isSidebar={isLandscape} />
            )}
          </View>
        </View>
      )}
    </Screen>
  );
}
