// What shared code needs and Hermes or React Native lacks. An entry point imports this first.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';
