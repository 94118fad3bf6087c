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

function formatLocation({ location, hasXmpLocation }) {
  if (!location)
    return hasXmpLocation ? "Noted by a photo editor, and never saved" : "None";
  const { latitude, longitude } = location;
  const northSouth = `${Math.abs(latitude).toFixed(3)}° ${latitude < 0 ? "S" : "N"}`;
  const eastWest = `${Math.abs(longitude).toFixed(3)}° ${longitude < 0 ? "W" : "E"}`;
  return `${northSouth}, ${eastWest}`;
}

export default function MetadataFacts({ metadata }) {
  const { camera, lens, takenAt } = metadata;
  const facts = {
    Camera: camera ?? "Not recorded",
    Lens: lens ?? "Not recorded",
    Date: takenAt
      ? DATE_FORMAT.format(new Date(`${takenAt}Z`))
      : "Not recorded",
    Location: formatLocation(metadata),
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
