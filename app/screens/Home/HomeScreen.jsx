import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import DropTarget from "../../components/DropTarget";
import Screen from "../../components/Screen";
import { useAppStore, useStores } from "../../context/AppContext";
import useIsTablet from "../../hooks/useIsTablet";
import DraftOffers from "./DraftOffers";
import EmptyRecents from "./EmptyRecents";
import HomeActions from "./HomeActions";
import HomeHeader from "./HomeHeader";
import styles from "./HomeScreen.styles";
import RecentGrid from "./RecentGrid";

export default function HomeScreen() {
  const { draft, recents } = useStores();
  const hasRecentEdits = useAppStore(
    "recents",
    (state) => state.entries.length > 0,
  );
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isTablet = useIsTablet();

  useFocusEffect(
    useCallback(() => {
      recents.getState().refreshRecentEdits();
      draft.getState().refreshDraftThumbnails();
    }, [draft, recents]),
  );

  return (
    <Screen style={isTablet && styles.tabletScreen}>
      <HomeHeader />
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <ScrollView
          tabIndex={0}
          style={[
            styles.scroller,
            hasRecentEdits && !isLandscape && styles.dividedScroller,
          ]}
          contentContainerStyle={styles.content}
        >
          <DraftOffers />
          {hasRecentEdits ? <RecentGrid /> : <EmptyRecents />}
        </ScrollView>
        <HomeActions isSidebar={isLandscape} isSpacious={isTablet} />
      </View>
      <DropTarget />
    </Screen>
  );
}
