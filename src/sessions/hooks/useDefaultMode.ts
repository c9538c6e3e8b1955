import type { TravelMode } from "@/api/generated";
import { useForecastStyle } from "@/forecast/styleChoice";

export function useDefaultMode(): TravelMode {
  return useForecastStyle() === "boat" ? "boat" : "foot";
}
