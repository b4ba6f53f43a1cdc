import 'intl-pluralrules';
