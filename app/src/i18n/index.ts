import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {english} from '../registry/strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof english};
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation: english}},
  initAsync: false,
  // Text components never read markup, so there is nothing to escape.
  interpolation: {escapeValue: false},
});

/** For code outside components, which use `useTranslation`. */
export const t = i18next.t;
