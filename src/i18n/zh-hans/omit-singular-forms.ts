/** `Messages` without its `_one` keys, at any depth. Chinese has only the plural category `other`. */
export type OmitSingularForms<Messages> = {
  [Key in Exclude<keyof Messages, `${string}_one`>]: Messages[Key] extends string
    ? string
    : OmitSingularForms<Messages[Key]>;
};
