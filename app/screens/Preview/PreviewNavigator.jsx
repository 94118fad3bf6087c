import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useWindowDimensions } from "react-native";
import PreviewTabBar from "../../components/preview/PreviewTabBar";
import { PREVIEW_TABS } from "../../components/preview/previewTabs";
import useEdit from "../../hooks/useEdit";
import PreviewTab from "./PreviewTab";

// A phone on its side has no height to spare, so its tabs stand at the left.
const MIN_HEIGHT_FOR_BOTTOM_TABS = 500;

const Tabs = createBottomTabNavigator();

export default function PreviewNavigator({ picture, session }) {
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
  const hasSideTabs = isWide && height < MIN_HEIGHT_FOR_BOTTOM_TABS;
  const edit = useEdit({ picture, session });

  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{
        headerShown: false,
        tabBarPosition: hasSideTabs ? "left" : "bottom",
      }}
      tabBar={({ state, navigation }) => (
        <PreviewTabBar
          selectedName={state.routeNames[state.index]}
          onSelect={navigation.navigate}
          isVertical={hasSideTabs}
        />
      )}
    >
      {PREVIEW_TABS.map((tab) => (
        <Tabs.Screen key={tab.name} name={tab.name}>
          {() => <PreviewTab tab={tab} edit={edit} isWide={isWide} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
