import type { ExtremeType } from "@/api/generated";

export type EntryTone = "success" | "warning" | "danger" | "neutral";

/** `[x, y]`, each from 0 to `CURVE_SIZE`. The origin is the start of the day, at the bottom. */
export type EntryPoint = [number, number];

export const CURVE_SIZE = 100;

export interface EntryCurve {
  points: EntryPoint[];
  /** Empty on a day without a best window. */
  windowPoints: EntryPoint[];
  /** Absent while the curve is tomorrow's. */
  currentPoint?: EntryPoint;
}

export interface EntryTide {
  type: ExtremeType;
  label: string;
  time: string;
  height: string;
}

/**
 * What the widgets and the watch display from `time` until the next entry. No field is null,
 * because iOS stores it in a property list. targets/watch/Models.swift declares the same fields.
 */
export interface TimelineEntry {
  time: number;
  url: string;
  heading: string;
  /** When false, `title` and `detail` say why there is no verdict. */
  hasVerdict: boolean;
  tone: EntryTone;
  title: string;
  detail: string;
  caveat?: string;
  age?: string;
  wind?: { label: string; value: string };
  /** The next high and low water, in order of time. */
  tides: EntryTide[];
  curve?: EntryCurve;
  accessibilityLabel: string;
}
