import { View } from "react-native";
import AppText from "../AppText";
import styles from "./MetadataFacts.styles";

// `takenAt` is the camera's wall-clock time, so it is read and shown in one fixed zone.
const DATE_FORMAT = new Intl.DateTimeFormat("en-GB", {
  day: "numeric",
  month: "short",
  year: "numeric",
  hour: "2-digit",
  minute: "2-digit",
  timeZone: "UTC",
});

function formatLocation({ latitude, longitude }) {
  const northSouth = `${Math.abs(latitude).toFixed(3)}° ${latitude < 0 ? "S" : "N"}`;
  const eastWest = `${Math.abs(longitude).toFixed(3)}° ${longitude < 0 ? "W" : "E"}`;
  return `${northSouth}, ${eastWest}`;
}

export default function MetadataFacts({
  metadata: { camera, lens, takenAt, location },
}) {
  const facts = {
    Camera: camera ?? "Not recorded",
    Lens: lens ?? "Not recorded",
    Date: takenAt
      ? DATE_FORMAT.format(new Date(`${takenAt}Z`))
      : "Not recorded",
    Location: location ? formatLocation(location) : "None",
  };

  return (
    <View style={styles.table}>
      {Object.entries(facts).map(([name, value]) => (
        <View key={name} accessible style={styles.row}>
          <AppText variant="caption" tone="textMuted" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="caption" numberOfLines={2} style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}
