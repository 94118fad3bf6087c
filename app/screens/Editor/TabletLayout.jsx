import { xor } from "es-toolkit";
import { useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import PreviewSidebar from "../../components/preview/PreviewSidebar";
import ToolButton from "../../components/ToolButton";
import useIsLargeText from "../../hooks/useIsLargeText";
import CanvasArea from "./CanvasArea";
import styles from "./TabletLayout.styles";
import { PANEL_TOOLS } from "./toolCatalog";

const { preset, border, watermark, color, metadata } = PANEL_TOOLS;
const TWO_COLUMNS = [
  [preset, color, metadata],
  [border, watermark],
];
const THREE_COLUMNS = [[preset, metadata], [color, border], [watermark]];
const FOUR_COLUMNS = [[preset], [border], [watermark], [color, metadata]];
const MIN_FOUR_COLUMN_WIDTH = 1100;

function getColumns(width, isLargeText) {
  if (isLargeText) return TWO_COLUMNS;
  return width >= MIN_FOUR_COLUMN_WIDTH ? FOUR_COLUMNS : THREE_COLUMNS;
}

export default function TabletLayout({ edit }) {
  const [collapsedTools, setCollapsedTools] = useState([]);
  const columns = getColumns(useWindowDimensions().width, useIsLargeText());

  function renderTool(tool) {
    const isOpen = !collapsedTools.includes(tool);
    return (
      <View key={tool.label}>
        <ToolButton
          isHeader
          tool={tool}
          isActive={tool.isActive(edit.session)}
          isOpen={isOpen}
          onPress={() => setCollapsedTools(xor(collapsedTools, [tool]))}
        />
        {isOpen && <tool.Panel edit={edit} />}
      </View>
    );
  }

  return (
    <>
      <View style={styles.stage}>
        <CanvasArea edit={edit} />
        <View style={styles.sidebar}>
          <PreviewSidebar edit={edit} />
        </View>
      </View>
      <View style={styles.columns}>
        {columns.map((tools) => (
          <ScrollView
            key={tools[0].label}
            keyboardShouldPersistTaps="handled"
            style={styles.column}
            contentContainerStyle={styles.columnContent}
          >
            {tools.map(renderTool)}
          </ScrollView>
        ))}
      </View>
    </>
  );
}
