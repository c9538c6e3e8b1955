import { z } from "zod";

/** `/map?lat=…&lon=…[&zoom=…][&spotId=…]` centres the map on a position, and selects the spot there. */
const MapLink = z.object({
  lat: z.coerce.number().min(-85).max(85),
  lon: z.coerce.number().min(-180).max(180),
  zoom: z.coerce.number().default(13),
  spotId: z.string().optional(),
});

export function parseMapLink(params: unknown): z.infer<typeof MapLink> | null {
  return MapLink.safeParse(params).data ?? null;
}
