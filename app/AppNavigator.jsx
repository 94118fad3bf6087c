import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useStores } from "./context/AppContext";
import useIncomingShares from "./hooks/useIncomingShares";
import BatchScreen from "./screens/Batch/BatchScreen";
import EditorScreen from "./screens/Editor/EditorScreen";
import HomeScreen from "./screens/Home/HomeScreen";
import PreviewScreen from "./screens/Preview/PreviewScreen";
import DocumentScreen from "./screens/Settings/DocumentScreen";
import SettingsScreen from "./screens/Settings/SettingsScreen";
import ShareScreen from "./screens/Share/ShareScreen";
import UnlockScreen from "./screens/Unlock/UnlockScreen";
import { navigationTheme } from "./theme";

const Stack = createNativeStackNavigator();

// A swipe on these screens moves a crop or a dial, and must never leave them.
const NO_SWIPE_OPTIONS = { gestureEnabled: false };

function ScreenStack() {
  useIncomingShares();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen
        name="Editor"
        component={EditorScreen}
        options={NO_SWIPE_OPTIONS}
      />
      <Stack.Screen name="Preview" component={PreviewScreen} />
      <Stack.Screen
        name="Batch"
        component={BatchScreen}
        options={NO_SWIPE_OPTIONS}
      />
      <Stack.Screen name="Share" component={ShareScreen} />
      <Stack.Screen name="Unlock" component={UnlockScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Document" component={DocumentScreen} />
    </Stack.Navigator>
  );
}

export default function AppNavigator() {
  const { editor } = useStores();

  function closeRemovedEditor({ routes }) {
    if (!routes.some((route) => route.name === "Editor"))
      editor.getState().closeSession();
  }

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onStateChange={closeRemovedEditor}
    >
      <ScreenStack />
    </NavigationContainer>
  );
}
