import { useState } from "react";
import { ScrollView, View } from "react-native";
import ToolButton from "../../components/ToolButton";
import CanvasArea from "./CanvasArea";
import styles from "./PhoneLayout.styles";
import { EXPORT_TOOL, PANEL_TOOLS } from "./toolCatalog";

export default function PhoneLayout({ edit, isLandscape, onExport }) {
  const [openTool, setOpenTool] = useState(null);

  return (
    <View style={isLandscape ? styles.row : styles.column}>
      <CanvasArea edit={edit} />
      {openTool && (
        <ScrollView
          key={openTool.label}
          keyboardShouldPersistTaps="handled"
          style={isLandscape ? styles.sidePanel : styles.bottomPanel}
          contentContainerStyle={styles.panelContent}
        >
          <openTool.Panel edit={edit} />
        </ScrollView>
      )}
      <View
        role="toolbar"
        aria-label="Tools"
        style={isLandscape ? styles.sideToolbar : styles.bottomToolbar}
      >
        {Object.values(PANEL_TOOLS).map((tool) => (
          <ToolButton
            key={tool.label}
            tool={tool}
            isActive={tool.isActive(edit.session)}
            isOpen={tool === openTool}
            onPress={() => setOpenTool(tool === openTool ? null : tool)}
          />
        ))}
        <ToolButton tool={EXPORT_TOOL} onPress={onExport} />
      </View>
    </View>
  );
}
