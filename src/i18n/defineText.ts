type SameKeys<Text> = { [Key in keyof Text]: Text[Key] extends string ? string : SameKeys<Text[Key]> };

/** A key that is in only one language fails the type check. */
export function defineText<const Text>(en: Text, th: NoInfer<SameKeys<Text>>): { en: Text; th: SameKeys<Text> } {
  return { en, th };
}
