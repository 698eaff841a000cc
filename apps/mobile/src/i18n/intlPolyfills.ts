// Hermes lacks Intl.PluralRules, which i18next needs. The production entry imports this file first.
import 'intl-pluralrules';
