import type { TimelineEntry } from "@/widgets/timelineEntry";

export interface WidgetService {
  /** The first entry of `timeline` is the current one. */
  setTimeline(timeline: TimelineEntry[]): Promise<void>;
  /** Call it at module scope of the entry point. Android uses `loadTimeline` for each redraw. */
  setTimelineLoader(loadTimeline: () => Promise<TimelineEntry[]>): void;
}
