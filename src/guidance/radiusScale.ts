import { DRIFT_RADIUS_M } from "@/guidance/drift";
import type { UnitFormatter } from "@/units/unitFormatter";

const STEPS = { m: 5, ft: 10 };

/** The drift radius in whole steps of the user's unit: 30 m is shown as 100 ft, not 98 ft. */
export function getRadiusScale(radiusM: number, units: UnitFormatter) {
  const step = STEPS[units.choices.height];
  const countSteps = (lengthM: number) => units.convertForDisplay("height", lengthM) / step;
  const value = step * Math.round(countSteps(radiusM));
  return {
    step,
    value,
    min: step * Math.ceil(countSteps(DRIFT_RADIUS_M.min)),
    max: step * Math.floor(countSteps(DRIFT_RADIUS_M.max)),
    text: `${value}\u00A0${units.getSymbol("height")}`,
  };
}
