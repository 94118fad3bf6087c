import { useState } from "react";
import Icon from "../../components/Icon";
import RowText from "../../components/RowText";
import Touchable from "../../components/Touchable";
import styles from "./CollapsibleSection.styles";
import DocumentSection from "./DocumentSection";

export default function CollapsibleSection({ heading, blocks }) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Touchable
        label={heading}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <RowText label={heading} />
        <Icon
          name={isExpanded ? "chevron-up-outline" : "chevron-down-outline"}
          size={18}
          tone="textMuted"
        />
      </Touchable>
      {isExpanded && <DocumentSection blocks={blocks} />}
    </>
  );
}
