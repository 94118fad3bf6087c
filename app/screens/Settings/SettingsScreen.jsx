import { ScrollView } from "react-native";
import AppText from "../../components/AppText";
import Screen from "../../components/Screen";
import { useServices } from "../../context/AppContext";
import { DOCUMENTS } from "../../docs/documents";
import LocationSettings from "./LocationSettings";
import ProSettings from "./ProSettings";
import SettingsGroup from "./SettingsGroup";
import SettingsRow from "./SettingsRow";
import styles from "./SettingsScreen.styles";
import StorageSettings from "./StorageSettings";

export default function SettingsScreen({ navigation }) {
  const { system } = useServices();

  return (
    <Screen title="Settings">
      <ScrollView contentContainerStyle={styles.content}>
        <ProSettings />
        <LocationSettings />
        <StorageSettings />
        <SettingsGroup title="About">
          {Object.entries(DOCUMENTS).map(([documentId, { title }]) => (
            <SettingsRow
              key={documentId}
              label={title}
              icon="chevron-forward-outline"
              onPress={() => navigation.navigate("Document", { documentId })}
            />
          ))}
        </SettingsGroup>
        <AppText variant="caption" tone="textMuted" style={styles.version}>
          Matboard {system.appVersion}
        </AppText>
      </ScrollView>
    </Screen>
  );
}
