import type { Language } from '../../../../domain/language';
import { en } from './en';
import { es } from './es';
import type { PageText } from './PageText';
import { pt } from './pt';

export const PAGE_TEXT: Record<Language, PageText> = { en, pt, es };
