/** Joins the parts that are present with a middle dot. */
export function joinDetails(
  ...parts: (string | number | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
