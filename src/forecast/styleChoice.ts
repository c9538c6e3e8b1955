import { useUser } from "@/account/accountState";
import type { ForecastStyle } from "@/api/generated";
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

export function useForecastStyle(): ForecastStyle {
  const choice = useStoreSnapshot(styleChoiceState);
  const { style } = useUser();
  return style === "both" ? choice.style : style;
}
