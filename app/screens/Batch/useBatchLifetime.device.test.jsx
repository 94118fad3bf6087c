import {
  createNavigationContainerRef,
  NavigationContainer,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { createStore } from "zustand/vanilla";
import { AppContext } from "../../context/AppContext";
import useBatchLifetime from "./useBatchLifetime";

const Stack = createNativeStackNavigator();

function BatchRoute() {
  useBatchLifetime();
  return null;
}

async function openBatchRoute() {
  const navigationRef = createNavigationContainerRef();
  const closeBatch = jest.fn();
  const batch = createStore(() => ({
    items: [{ id: "photo" }],
    isEdited: false,
    isRunning: false,
    closeBatch,
  }));
  render(
    <AppContext value={{ stores: { batch } }}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          <Stack.Screen name="Home" component={View} />
          <Stack.Screen name="Batch" component={BatchRoute} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppContext>,
  );
  await act(async () => navigationRef.navigate("Batch"));
  return { navigationRef, batch, closeBatch };
}

test("leaving the screen closes the batch", async () => {
  const { navigationRef, closeBatch } = await openBatchRoute();

  await act(async () => navigationRef.goBack());

  expect(closeBatch).toHaveBeenCalledTimes(1);
});

test("unmounting the whole app keeps an edited batch", async () => {
  const { batch, closeBatch } = await openBatchRoute();
  act(() => batch.setState({ isEdited: true }));

  screen.unmount();

  expect(closeBatch).not.toHaveBeenCalled();
});

test("unmounting the whole app closes a running batch", async () => {
  const { batch, closeBatch } = await openBatchRoute();
  act(() => batch.setState({ isRunning: true }));

  screen.unmount();

  expect(closeBatch).toHaveBeenCalledTimes(1);
});
