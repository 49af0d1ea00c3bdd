import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useCallback } from "react";
import { useReminderTaps } from "@hooks/useReminderTaps";
import { tabScreens } from "@screens/index";
import { openReminder } from "./openReminder";
import { screenSetup } from "./screenSetup";
import TabBand from "./TabBand";

const Tabs = createBottomTabNavigator();

const renderBand = (props) => <TabBand {...props} />;

const MainTabs = ({ navigation }) => {
  useReminderTaps(
    useCallback((tap) => openReminder(navigation, tap), [navigation]),
  );
  return (
    <Tabs.Navigator {...screenSetup} tabBar={renderBand}>
      {Object.entries(tabScreens).map(([name, component]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
};

export default MainTabs;
