import type { Language } from '../../../../domain/language';
import { createPhraseKey } from './phrases';

function createKeySet(...lines: string[]): Set<string> {
  return new Set(lines.flatMap((line) => line.split(',')).map(createPhraseKey));
}

/** Everyday words that are also a name or a nickname. Only a capital makes one certain. */
export const COMMON_WORD_KEYS: Record<Language, Set<string>> = {
  en: createKeySet(
    'arab, basic, beach, bell, brake, brown, bum, burn, can, cross, desire, duke, evidence',
    'fortune, foster, grant, just, mark, min, miles, moon, old, park, promise, room, song',
    'stones, til, wood, young, winter, christ, nick, sane',
  ),
  pt: createKeySet(
    'ali, ante, bueno, camara, costa, cruz, dias, dos, mina, min, mora, moro, neto',
    'paulo, paz, rios, rosa, saber, santos, seleção, usa, vale, italiano, cancelo',
    'samba, marco, paredes, pau, torres',
  ),
  es: createKeySet(
    'ante, bueno, camara, che, costa, cruz, dan, dias, dos, gana, gusto, italiano, la roja, leo',
    'malo, marco, marcos, min, paz, plata, puerta, raya, reyes, saber, sano, son, usa, ira, ali',
    'vale, amar, cancelo, pino',
  ),
};
