import { BottomTabBar, type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LockBar } from "@/guidance/components/LockBar";
import { NavigationBar } from "@/guidance/components/NavigationBar";
import { RecordingBar } from "@/sessions/components/RecordingBar";
import { useColors } from "@/theme/theme";
import { TourTarget } from "@/tour/components/TourTarget";
import { Icon } from "@/ui/Icon";

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: "index", labelKey: "tabs.today", icon: "waves" },
  { name: "map", labelKey: "tabs.map", icon: "map-outline" },
  { name: "logbook", labelKey: "tabs.logbook", icon: "notebook-outline" },
  { name: "assistant", labelKey: "tabs.assistant", icon: "message-text-outline" },
  { name: "groups", labelKey: "tabs.groups", icon: "account-group-outline" },
] as const;

function TabBarWithActivities(props: BottomTabBarProps) {
  return (
    <>
      <NavigationBar />
      <LockBar />
      <RecordingBar />
      <BottomTabBar {...props} />
    </>
  );
}

export function TabLayout() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      tabBar={(props) => <TabBarWithActivities {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: "System", fontSize: 12, lineHeight: 15, fontWeight: "600" },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      }}
    >
      {TABS.map(({ name, labelKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(labelKey),
            tabBarIcon: ({ focused }) => (
              <TourTarget name={`tab:${name}`}>
                <Icon name={icon} color={focused ? "primary" : "textMuted"} />
              </TourTarget>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
