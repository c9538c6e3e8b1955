import { useTranslation } from "react-i18next";

import type { AnglingProfile } from "@/coach/profiles";
import { capitalizeText } from "@/i18n/timeFormatter";
import { useUnitFormatter } from "@/units/unitFormatter";

const joinNames = (names: string[]) => capitalizeText(names.join(", ").toLowerCase());

export function useProfileText(profile: AnglingProfile) {
  const { t } = useTranslation(["coach", "common", "map"]);
  const { formatQuantity } = useUnitFormatter();
  const formatInterval = (quantity: "height" | "temperature", [minimum, maximum]: number[]) =>
    `${formatQuantity(quantity, minimum, 0).value}–${formatQuantity(quantity, maximum, 0).text}`;

  return {
    ground: joinNames(profile.grounds.map((ground) => t(`map:seabedTypes.${ground}`))),
    depth: formatInterval("height", profile.depthM),
    water: formatInterval("temperature", profile.waterTempC),
    tide: joinNames(profile.tideStages.map((stage) => t(`common:tideStages.${stage}`))),
    light: joinNames(profile.light.map((light) => t(`lights.${light}`))),
    sea: joinNames(profile.seaStates.map((state) => t(`seaStates.${state}`))),
  };
}
