import { useQuery } from "@tanstack/react-query";

import { getAccountStorage } from "@/database/accountStorage";
import type { Row } from "@/sync/syncedTables";

type CatchWithPhoto = Pick<Row<"catches">, "id" | "photoId" | "isPhotoUploaded">;

async function loadPhotoUri({ id, photoId, isPhotoUploaded }: CatchWithPhoto) {
  if (!photoId) return null;
  const { photos } = await getAccountStorage();
  const localUri = await photos.getLocalUri(photoId);
  if (localUri || !isPhotoUploaded) return localUri;
  await photos.downloadPhoto({ catchId: id, photoId }, {});
  return photos.getLocalUri(photoId);
}

/** Returns the URI of the catch's photo, or null while the phone does not have the file. */
export function useCatchPhoto({ id, photoId, isPhotoUploaded }: CatchWithPhoto): string | null {
  const { data } = useQuery({
    queryKey: ["catchPhoto", id, photoId, isPhotoUploaded],
    queryFn: () => loadPhotoUri({ id, photoId, isPhotoUploaded }),
    networkMode: "offlineFirst",
    staleTime: Infinity,
    // The end of an upload changes the key and not the file.
    placeholderData: (uri, query) => (query?.queryKey[2] === photoId ? uri : undefined),
  });
  return data ?? null;
}
