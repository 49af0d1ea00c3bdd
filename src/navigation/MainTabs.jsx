import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { tabScreens } from "@screens/index";
import { screenSetup } from "./screenSetup";
import TabBand from "./TabBand";

const Tabs = createBottomTabNavigator();

const renderBand = (props) => <TabBand {...props} />;

const MainTabs = () => (
  <Tabs.Navigator {...screenSetup} tabBar={renderBand}>
    {Object.entries(tabScreens).map(([name, component]) => (
      <Tabs.Screen key={name} name={name} component={component} />
    ))}
  </Tabs.Navigator>
);

export default MainTabs;
