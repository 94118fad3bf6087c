import { useState } from "react";
import { View } from "react-native";
import useLayoutSize from "../../hooks/useLayoutSize";
import styles from "./PreviewSidebar.styles";
import PreviewTabBar from "./PreviewTabBar";
import { PREVIEW_TABS } from "./previewTabs";

// In a sidebar this wide for its height, a tall mockup is larger beside its chips than under them.
const MIN_WIDE_RATIO = 0.8;

/** The wide Editor's live preview. It fills its parent. */
export default function PreviewSidebar({ edit }) {
  const [tabName, setTabName] = useState(PREVIEW_TABS[0].name);
  const [size, onLayout] = useLayoutSize();
  const { Pane, isTall } = PREVIEW_TABS.find(({ name }) => name === tabName);
  const isWide =
    isTall && size !== null && size.width / size.height >= MIN_WIDE_RATIO;

  return (
    <View
      role="region"
      aria-label="Live preview"
      style={styles.sidebar}
      onLayout={onLayout}
    >
      <Pane key={tabName} edit={edit} tabName={tabName} isWide={isWide} />
      <PreviewTabBar selectedName={tabName} onSelect={setTabName} />
    </View>
  );
}
