import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useIsPro } from "@/account/accountState";
import { formatBearing } from "@/guidance/course";
import { useCourse } from "@/guidance/hooks/useCourse";
import { type Destination, endNavigation, navigationState } from "@/guidance/navigationState";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { ActivityBar } from "@/ui/ActivityBar";
import { IconButton } from "@/ui/IconButton";
import { useUnitFormatter } from "@/units/unitFormatter";

function CourseBar({ destination }: { destination: Destination }) {
  const { t } = useTranslation("guidance");
  const { formatDistance } = useUnitFormatter();
  const { course } = useCourse(destination);

  function describeCourse(): string {
    if (!course) return t("gps.waiting");
    if (course.hasArrived) return t("arrived");
    return `${formatBearing(course.bearingDeg)} · ${formatDistance(course.distanceM / 1000).text}`;
  }

  return (
    <ActivityBar
      icon="navigation-variant"
      color="primary"
      label={destination.name || t("unnamed")}
      value={describeCourse()}
      onPress={() => router.push({ pathname: "/navigate", params: { ...destination } })}
      action={
        <IconButton icon="close" label={t("end")} fill="background" onPress={endNavigation} />
      }
    />
  );
}

export function NavigationBar() {
  const { destination } = useStoreSnapshot(navigationState);
  const isPro = useIsPro();
  return destination && isPro ? <CourseBar destination={destination} /> : null;
}
