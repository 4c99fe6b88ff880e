import type { standings as english } from '../en/standings';

export const standings: typeof english = {
  views: {
    groups: 'Grupos',
    bracket: 'Mata-mata',
    players: 'Jogadores',
  },
  table: {
    live: 'AO VIVO · Parcial',
    complete: 'Encerrado',
    thirdPlaced: 'Terceiros colocados',
    bestThirds: 'Terceiros',
    thirdPlacedRule:
      'Os {{qualifierCount}} melhores avançam, por pontos, saldo de gols, gols marcados, fair play e ranking mundial.',
    tieBreakRule:
      'O empate em pontos é decidido pelo confronto direto e depois por saldo de gols, gols marcados, fair play e ranking mundial.',
  },
  columns: {
    played: 'Jogos',
    won: 'Vitórias',
    drawn: 'Empates',
    lost: 'Derrotas',
    gf: 'Gols pró',
    ga: 'Gols contra',
    goalDifference: 'Saldo de gols',
    points: 'Pontos',
  },
  shortColumns: {
    played: 'J',
    won: 'V',
    drawn: 'E',
    lost: 'D',
    gf: 'GP',
    ga: 'GC',
    goalDifference: 'SG',
    points: 'Pts',
  },
  zones: {
    QUALIFYING: 'Vaga nos 16 avos',
    CONDITIONAL: 'Avança entre os {{qualifierCount}} melhores terceiros',
  },
  bracket: {
    title: 'Chaveamento do mata-mata',
    zoomIn: 'Aumentar zoom',
    zoomOut: 'Diminuir zoom',
    showAll: 'Ver todo o chaveamento',
    showList: 'Ver como lista',
    showTree: 'Ver como chaveamento',
    matchNumber: 'Jogo {{number}}',
    shootout: 'Pên.',
    emptyTitle: 'Ainda sem chaveamento',
    emptyMessage: 'Ele aparece assim que a tabela do mata-mata for divulgada.',
  },
  statistics: {
    goals: 'Gols',
    assists: 'Assistências',
    minutes: 'Minutos',
    cards: 'Cartões',
  },
  counts: {
    goals_one: '{{count}} gol',
    goals_other: '{{count}} gols',
    assists_one: '{{count}} assistência',
    assists_other: '{{count}} assistências',
    minutes_one: '{{count}} minuto',
    minutes_other: '{{count}} minutos',
    yellow_one: '{{count}} cartão amarelo',
    yellow_other: '{{count}} cartões amarelos',
    red_one: '{{count}} cartão vermelho',
    red_other: '{{count}} cartões vermelhos',
  },
  leaders: {
    emptyTitle: 'Ainda sem líderes',
    emptyMessage: 'Os jogadores aparecem aqui assim que seus jogos terminam.',
  },
  seeSchedule: 'Ver os jogos',
};
