/** Reads `3,5` and `3.5` alike. Returns null for blank text and NaN for text that is no number. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(",", ".").replace("−", "-");
  if (normalizedText === "") return null;
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
}
