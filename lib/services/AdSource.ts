import type { Language } from '../../domain/language';

export interface Ad {
  title: string;
  message: string;
  /** The deep link path that a tap opens, such as `/premium`. */
  path: string;
}

export interface AdSource {
  loadAd(language: Language): Promise<Ad>;
}
