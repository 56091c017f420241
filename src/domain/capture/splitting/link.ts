/**
 * What stands between the item being read and a possible next one: "and", a comma, a connector that means
 * "another thing" ("then", "also", "oh and"), a marked phrase such as a date, or nothing.
 */
export type Link = "and" | "comma" | "connector" | "phrase" | "none";

export function isExplicit(link: Link): boolean {
  return link !== "phrase" && link !== "none";
}
