import type { AerialViewService } from "@/services/aerialView";
import { EmptyState } from "@/ui/EmptyState";

export const fakeAerialView: AerialViewService = {
  Imagery: ({ lat, lon }) => (
    <EmptyState
      picture="satellite-variant"
      title="Aerial imagery needs a phone"
      message={`${lat.toFixed(4)}, ${lon.toFixed(4)}`}
    />
  ),
};
