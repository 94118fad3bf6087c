import { ScrollView } from "react-native";
import AppText from "../../components/AppText";
import Screen from "../../components/Screen";
import { DOCUMENTS } from "../../docs/documents";
import CollapsibleSection from "./CollapsibleSection";
import styles from "./DocumentScreen.styles";
import DocumentSection from "./DocumentSection";
import useDocument from "./useDocument";

export default function DocumentScreen({ route }) {
  const { title, asset, isCollapsible } = DOCUMENTS[route.params.documentId];
  const { content, error } = useDocument(asset);
  const SectionView = isCollapsible ? CollapsibleSection : DocumentSection;

  return (
    <Screen title={title}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {error && (
          <AppText role="alert">
            {"This page couldn't be opened. Go back and try again."}
          </AppText>
        )}
        {content && <DocumentSection blocks={content.introduction} />}
        {content?.sections.map((section, index) => (
          <SectionView key={index} {...section} />
        ))}
      </ScrollView>
    </Screen>
  );
}
