import { useState } from "react";
import { View } from "react-native";
import styles from "./PreviewSidebar.styles";
import PreviewTabBar from "./PreviewTabBar";
import { PREVIEW_TABS } from "./previewTabs";

/** The wide Editor's live preview. It fills its parent. */
export default function PreviewSidebar({ edit }) {
  const [tabName, setTabName] = useState(PREVIEW_TABS[0].name);
  const { Pane } = PREVIEW_TABS.find(({ name }) => name === tabName);

  return (
    <View role="region" aria-label="Live preview" style={styles.sidebar}>
      <Pane key={tabName} edit={edit} tabName={tabName} />
      <PreviewTabBar selectedName={tabName} onSelect={setTabName} />
    </View>
  );
}
