import { View } from "react-native";
import Icon from "../../components/Icon";
import PictureThumbnail from "../../components/PictureThumbnail";
import RowText from "../../components/RowText";
import Section from "../../components/Section";
import styles, { THUMBNAIL_SIDE } from "./ReasonList.styles";

export default function ReasonList({ title, items }) {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      {items.map(({ id, name, picture, session, reason }) => (
        <View key={id} style={styles.row}>
          <View style={styles.thumbnail}>
            {picture ? (
              <PictureThumbnail
                picture={picture}
                session={session}
                width={THUMBNAIL_SIDE}
                height={THUMBNAIL_SIDE}
              />
            ) : (
              <Icon name="alert-circle-outline" tone="danger" />
            )}
          </View>
          <RowText label={name} description={reason} />
        </View>
      ))}
    </Section>
  );
}
