// Built-ins that Hermes lacks. The entry point imports this module before any other.

// jose constructs a TextDecoder when it loads.
import '@bacons/text-decoder/install';
// uuid calls crypto.getRandomValues.
import 'react-native-get-random-values';
// i18next selects plural forms with Intl.PluralRules.
import 'intl-pluralrules';
