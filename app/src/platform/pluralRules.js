// Hermes has no Intl.PluralRules, without which French would get English plurals.
import 'intl-pluralrules';
