// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

// three's CommonJS build calls this at import, and React Native's `process` lacks it.
process.emitWarning ??= () => {};
