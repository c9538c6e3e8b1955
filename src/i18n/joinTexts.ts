/** Joins the non-empty `texts` with a middle dot. */
export function joinTexts(texts: (string | false | null | undefined)[]): string {
  return texts.filter(Boolean).join(" · ");
}
