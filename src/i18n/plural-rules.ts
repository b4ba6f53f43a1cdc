// Browsers have Intl.PluralRules. Hermes lacks it, so the native sibling brings it.
