/** Joins the parts that are set into one line, such as "Anna Weber · 10:04 · 24 min". */
export function joinDetails(...parts: (string | number | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
