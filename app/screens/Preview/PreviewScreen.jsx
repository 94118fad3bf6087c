import Screen from "../../components/Screen";
import { useAppStore } from "../../context/AppContext";
import PreviewNavigator from "./PreviewNavigator";

export default function PreviewScreen() {
  const picture = useAppStore("editor", (state) => state.picture);
  const session = useAppStore("editor", (state) => state.session);

  return (
    <Screen title="Preview">
      {session && <PreviewNavigator picture={picture} session={session} />}
    </Screen>
  );
}
