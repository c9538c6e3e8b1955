import { useUser } from "@/account/accountState";
import type { ForecastStyle, TravelMode, User } from "@/api/generated";
import { createPersistedState } from "@/state/persistedState";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";

/** The position of Home's switch, which only the style `both` has. */
const styleChoiceState = createPersistedState<{ style: ForecastStyle }>(
  "forecastStyle",
  "account",
  {
    style: "shore",
  },
);

export function chooseForecastStyle(style: ForecastStyle): void {
  styleChoiceState.style = style;
}

export function getForecastStyle(
  user: Pick<User, "style">,
  chosenStyle = styleChoiceState.style,
): ForecastStyle {
  return user.style === "both" ? chosenStyle : user.style;
}

export function getDefaultTravelMode(style: ForecastStyle): TravelMode {
  return style === "boat" ? "boat" : "foot";
}

export function useForecastStyle(): ForecastStyle {
  return getForecastStyle(useUser(), useStoreSnapshot(styleChoiceState).style);
}
