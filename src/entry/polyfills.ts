// Hermes has neither `crypto.getRandomValues` nor `Intl.PluralRules`.
import 'react-native-get-random-values';
import 'intl-pluralrules';
