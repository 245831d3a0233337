// Hermes has no Intl.PluralRules, without which i18next prints "0 résultats".
import 'intl-pluralrules';
import { applyFrenchTypography } from '@lutrin/lexicon';
import { createInstance } from 'i18next';
import cloneDeepWith from 'lodash/cloneDeepWith';
import { initReactI18next } from 'react-i18next';
import * as namespaces from './namespaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof namespaces;
  }
}

// The files are typed with plain spaces and apostrophes. Interpolated values stay untouched.
const resources: typeof namespaces = cloneDeepWith({ ...namespaces }, (value) =>
  typeof value === 'string' ? applyFrenchTypography(value) : undefined,
);

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'fr',
  defaultNS: 'common',
  resources: { fr: resources },
  initAsync: false,
  interpolation: { escapeValue: false },
});
