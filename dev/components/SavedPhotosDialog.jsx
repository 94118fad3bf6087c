import { Image, Text, View } from "react-native";
import { useStore } from "zustand";
import DevDialog from "./DevDialog";
import styles from "./devStyles";

/** Stands in for the system's Photos app. */
export default function SavedPhotosDialog({ standInStore }) {
  const { isLibraryOpen, savedPhotos } = useStore(standInStore);
  if (!isLibraryOpen) return null;

  return (
    <DevDialog
      title="Photo library"
      onClose={() => standInStore.setState({ isLibraryOpen: false })}
    >
      {savedPhotos.map(({ name, uri }) => (
        <View key={uri}>
          <Image
            aria-label={name}
            source={{ uri }}
            resizeMode="contain"
            style={styles.savedPhoto}
          />
          <Text style={styles.text}>{name}</Text>
        </View>
      ))}
    </DevDialog>
  );
}
