/** True where nothing of the text would show. */
export const isBlank = text =>
  /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}]*$/u.test(text);
