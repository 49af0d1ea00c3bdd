import { Platform, Text, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import fonts from "@assets/fonts";
import {
  HistoryIcon,
  LogIcon,
  PointsIcon,
  SettingsIcon,
  TripIcon,
} from "@assets/icons";
import { themedStyles, useColors } from "@assets/theme";
import TouchTarget from "@components/TouchTarget";
import routes from "@config/routes";

const ICONS = {
  [routes.currencies]: PointsIcon,
  [routes.trips]: TripIcon,
  [routes.history]: HistoryIcon,
  [routes.log]: LogIcon,
  [routes.settings]: SettingsIcon,
};

// VoiceOver has no trait for a tab, and would not say that it can be pressed.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

const TabBand = ({ state, navigation, insets }) => {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.band, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name, params }, at) => {
        const isActive = at === state.index;
        const Icon = ICONS[name];
        return (
          <TouchTarget
            key={key}
            role={TAB_ROLE}
            aria-label={name}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name, params)}
            style={styles.tab}
          >
            {isActive && (
              <Svg
                style={styles.dip}
                width="100%"
                height={11}
                viewBox="0 0 80 11"
                preserveAspectRatio="none"
                aria-hidden
              >
                <Path d="M0 0v1q28 0 40 10Q52 1 80 1V0z" fill={colors.page} />
              </Svg>
            )}
            <Icon
              size={22}
              color={isActive ? colors.text : colors.mutedText}
              strokeWidth={isActive ? 2.4 : 1.8}
              aria-hidden
            />
            {/* Five labels cannot grow far, as in the system's own tab bars. */}
            <Text
              maxFontSizeMultiplier={1.1}
              numberOfLines={1}
              style={[styles.label, isActive && styles.active]}
            >
              {name}
            </Text>
          </TouchTarget>
        );
      })}
    </View>
  );
};

export default TabBand;

const useStyles = themedStyles((colors) => ({
  band: { flexDirection: "row", backgroundColor: colors.tabBand },
  tab: {
    flex: 1,
    height: 70,
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
    paddingTop: 6,
  },
  dip: { position: "absolute", top: -1, left: 0 },
  label: { fontSize: 11, fontFamily: fonts.medium, color: colors.mutedText },
  active: { fontFamily: fonts.bold, color: colors.text },
}));
