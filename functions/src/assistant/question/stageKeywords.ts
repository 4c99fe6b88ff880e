import type { Stage } from '../../../../domain/tournament/match';
import { createKeywordFinder } from './phrases';

export const findStages = createKeywordFinder<Stage>({
  GROUP: ['group stage, the groups, fase de grupos, primeira fase, primera fase'],
  R32: [
    'round of 32, last 32, r32, 16 avos, 16 avos de final, 16avos, segunda fase',
    'dieciseisavos, dieciseisavos de final',
  ],
  R16: ['round of 16, last 16, r16, oitavas, oitavas de final, octavos, octavos de final, 8vos'],
  QF: [
    'quarter final, quarterfinal, quarters, quartas, quartas de final',
    'cuartos, cuartos de final, 4tos',
  ],
  SF: ['semi, semi final, semifinal, semifinais, semifinales'],
  THIRD: [
    'third place, 3rd place, bronze, bronze final, terceiro lugar, 3º lugar',
    'tercer lugar, tercer puesto',
  ],
  FINAL: ['final, decisão'],
});
