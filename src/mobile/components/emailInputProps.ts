import type { TextInputProps } from 'react-native';

/** A keypad with `@` and `.`, and no correction of what is typed. */
export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const satisfies TextInputProps;
