import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { memo } from "react";
import routes from "@config/routes";
import { pushedScreens, Welcome } from "@screens/index";
import MainTabs from "./MainTabs";
import { screenSetup } from "./screenSetup";

const Stack = createNativeStackNavigator();

const RootStack = ({ isFirstRun, screenListeners }) => (
  <Stack.Navigator {...screenSetup} screenListeners={screenListeners}>
    {isFirstRun ? (
      <Stack.Screen name={routes.welcome} component={Welcome} />
    ) : (
      <>
        <Stack.Screen name={routes.tabs} component={MainTabs} />
        {Object.entries(pushedScreens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </>
    )}
  </Stack.Navigator>
);

export default memo(RootStack);
