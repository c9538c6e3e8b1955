import type { WidgetService } from "@/services/widgets";
import type { TimelineEntry } from "@/widgets/timelineEntry";

export class FakeWidgets implements WidgetService {
  timeline: TimelineEntry[] = [];
  loadTimeline?: () => Promise<TimelineEntry[]>;

  async setTimeline(timeline: TimelineEntry[]): Promise<void> {
    this.timeline = timeline;
  }

  setTimelineLoader(loadTimeline: () => Promise<TimelineEntry[]>): void {
    this.loadTimeline = loadTimeline;
  }
}
