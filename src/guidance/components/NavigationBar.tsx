import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useIsPro } from "@/account/accountState";
import { formatThreeFigureBearing } from "@/guidance/course";
import { clearDestination, type Destination, guidanceState } from "@/guidance/guidanceState";
import { useCourse } from "@/guidance/hooks/useCourse";
import { lockState } from "@/guidance/positionLock";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { ActivityBar } from "@/ui/ActivityBar";
import { IconButton } from "@/ui/IconButton";
import { useUnitFormatter } from "@/units/unitFormatter";

function CourseBar({ destination }: { destination: Destination }) {
  const { t } = useTranslation("guidance");
  const { course, mode } = useCourse(destination);
  const { formatDistance } = useUnitFormatter({ isNautical: mode === "boat" });

  function describeCourse(): string {
    if (!course) return t("gps.waiting");
    if (course.hasArrived) return t("arrived");
    return `${formatThreeFigureBearing(course.bearingDeg)} · ${formatDistance(course.distanceM / 1000).text}`;
  }

  return (
    <ActivityBar
      icon="navigation-variant"
      color="primary"
      label={destination.name || t("unnamed")}
      value={describeCourse()}
      onPress={() => router.push({ pathname: "/navigate", params: { ...destination } })}
      action={
        <IconButton icon="close" label={t("end")} fill="background" onPress={clearDestination} />
      }
    />
  );
}

/** Hidden while the position is locked, when the lock's bar says all that matters. */
export function NavigationBar() {
  const { destination } = useStoreSnapshot(guidanceState);
  const isPro = useIsPro();
  const { lock } = useStoreSnapshot(lockState);
  return destination && isPro && !lock ? <CourseBar destination={destination} /> : null;
}
