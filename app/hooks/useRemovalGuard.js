import {
  useNavigation,
  usePreventRemove,
  useRoute,
} from "@react-navigation/native";

/** While `isGuarded`, the screen closes only if `confirmRemoval` resolves to true. */
export default function useRemovalGuard(isGuarded, confirmRemoval) {
  const navigation = useNavigation();
  const route = useRoute();

  usePreventRemove(isGuarded, async ({ data }) => {
    if (!(await confirmRemoval())) return;
    // A share can push its screen during the confirmation, and an action without `target` would pop that one.
    navigation.dispatch({
      ...data.action,
      source: route.key,
      target: navigation.getState().key,
    });
  });
}
