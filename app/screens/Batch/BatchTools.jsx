import { ScrollView, View } from "react-native";
import ToolButton from "../../components/ToolButton";
import { useAppStore } from "../../context/AppContext";
import { getSampleSession } from "../../utils/batchSettings";
import BatchPanel from "./BatchPanel";
import { BATCH_TOOLS } from "./batchToolCatalog";
import styles from "./BatchTools.styles";

/** The toolbar and its open panel, whose live thumbnail shows the first photo that loaded. */
export default function BatchTools({ openTool, onOpenTool, isSidebar }) {
  const settings = useAppStore("batch", (state) => state.settings);
  const sampleItem = useAppStore("batch", (state) =>
    state.items.find((item) => item.picture),
  );
  if (!sampleItem) return null;
  const session = getSampleSession(sampleItem, settings);

  return (
    <View style={[isSidebar && styles.sidebar, openTool && styles.openTools]}>
      {openTool && (
        <ScrollView
          key={openTool.label}
          keyboardShouldPersistTaps="handled"
          style={isSidebar ? styles.sidePanel : styles.bottomPanel}
          contentContainerStyle={styles.panelContent}
        >
          <BatchPanel tool={openTool} item={sampleItem} session={session} />
        </ScrollView>
      )}
      <View role="toolbar" aria-label="Tools" style={styles.toolbar}>
        {BATCH_TOOLS.map((tool) => (
          <ToolButton
            key={tool.label}
            tool={tool}
            isActive={tool.isActive(session)}
            isOpen={tool === openTool}
            onPress={() => onOpenTool(tool === openTool ? null : tool)}
          />
        ))}
      </View>
    </View>
  );
}
