import { premium as en } from '../i18n/en/premium';
import { premium as es } from '../i18n/es/premium';
import { premium as pt } from '../i18n/pt/premium';
import type { AdSource } from './AdSource';

const TRANSLATIONS = { en, pt, es };

/** The app's own banner for Premium. */
export const premiumAdSource: AdSource = {
  async loadAd(language) {
    const { title, message } = TRANSLATIONS[language].ad;
    return { title, message, path: '/premium' };
  },
};
