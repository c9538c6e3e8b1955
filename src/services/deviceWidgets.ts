/** Android. Metro resolves deviceWidgets.ios.ts on iOS. */
import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";

import type { WidgetService } from "@/services/widgets";
import { renderAndroidWidget } from "@/widgets/components/AndroidWidget";
import { android as widgetNames } from "@/widgets/widgetNames.json";

export const deviceWidgets: WidgetService = {
  async setTimeline([entry]) {
    for (const widgetName of Object.values(widgetNames)) {
      await requestWidgetUpdate({
        widgetName,
        renderWidget: (size) => renderAndroidWidget(entry, size),
      });
    }
  },

  setTimelineLoader(loadTimeline) {
    registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
      if (widgetAction === "WIDGET_DELETED") return;
      const [entry] = await loadTimeline();
      renderWidget(renderAndroidWidget(entry, widgetInfo));
    });
  },
};
