import type { TravelMode } from "@/api/generated";
import { getDefaultTravelMode, useForecastStyle } from "@/forecast/styleChoice";

export function useDefaultMode(): TravelMode {
  return getDefaultTravelMode(useForecastStyle());
}
