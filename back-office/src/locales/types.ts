/** The keys of an English subject file, each with any string as its value. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};
