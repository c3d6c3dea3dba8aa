/** The keys of the English `Messages`, without the `_one` plural forms that Japanese lacks. */
export type Japanese<Messages> = {
  [Key in Exclude<keyof Messages, `${string}_one`>]: Messages[Key] extends string
    ? string
    : Japanese<Messages[Key]>;
};
