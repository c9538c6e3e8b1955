import { createWidget } from "expo-widgets";

import type { WidgetService } from "@/services/widgets";
import { createIosWidgetProps, IosWidget } from "@/widgets/components/IosWidget";
import { ios as widgetName } from "@/widgets/widgetNames.json";

const widget = createWidget(widgetName, IosWidget);

export const deviceWidgets: WidgetService = {
  async setTimeline(timeline) {
    widget.updateTimeline(
      timeline.map((entry) => ({ date: new Date(entry.time), props: createIosWidgetProps(entry) })),
    );
  },

  // WidgetKit advances through the stored timeline without the app.
  setTimelineLoader() {},
};
