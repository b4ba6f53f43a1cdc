// eslint-disable-next-line unicorn/no-empty-file -- only Hermes lacks Intl.PluralRules
