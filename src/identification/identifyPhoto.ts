import { type Identification, identifySpecies } from "@/api/generated";
import { getAccountStorage } from "@/database/accountStorage";
import { getServices } from "@/services/services";
import { computeSpeciesScore, type RankingContext, rankSpecies } from "@/species/ranking";

export const IDENTIFICATION_TIMEOUT_MS = 3000;

// The model reads 224 px. The stored photo is too large to upload in time on a weak signal.
const UPLOAD_EDGE_PX = 512;
// This many keep the URL near 2 kB. The server gives the other species a small weight.
const PRIOR_SPECIES_COUNT = 60;

function formatPrior(context: RankingContext): string {
  return rankSpecies(context)
    .slice(0, PRIOR_SPECIES_COUNT)
    .map((species) => ({ id: species.id, score: computeSpeciesScore(species, context) }))
    .filter(({ score }) => score > 0)
    .map(({ id, score }) => `${id}:${score.toFixed(2)}`)
    .join(",");
}

async function requestIdentification(photoId: string, prior: string, signal: AbortSignal) {
  const uri = await (await getAccountStorage()).photos.getLocalUri(photoId);
  if (!uri) return null;
  const content = await getServices().camera.readScaledPhoto(uri, UPLOAD_EDGE_PX);
  // The generated type is Blob, which React Native cannot create from bytes.
  const body = new Uint8Array(content).buffer as unknown as Blob;
  return (await identifySpecies({ query: { prior }, body, signal })).data;
}

/** Resolves to null on failure or timeout. The timeout also covers a token refresh. */
export function identifyPhoto(
  photoId: string,
  context: RankingContext,
): Promise<Identification | null> {
  const controller = new AbortController();
  return new Promise((resolve) => {
    const timer = setTimeout(() => {
      controller.abort();
      resolve(null);
    }, IDENTIFICATION_TIMEOUT_MS);
    void requestIdentification(photoId, formatPrior(context), controller.signal)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
