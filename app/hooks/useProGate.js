import { useNavigation } from "@react-navigation/native";
import { useAppStore } from "../context/AppContext";

/** Returns a function that gives a choice its `isLocked` and `onPress` props. A locked choice only opens Unlock. */
export default function useProGate() {
  const navigation = useNavigation();
  const isPro = useAppStore("entitlement", (state) => state.isPro);

  return function getGateProps(requiresPro, onPress) {
    const isLocked = requiresPro && !isPro;
    return {
      isLocked,
      onPress: isLocked ? () => navigation.navigate("Unlock") : onPress,
    };
  };
}
