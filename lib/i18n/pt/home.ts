import type { home as english } from '../en/home';

export const home: typeof english = {
  favourites: 'Favoritos',
  settings: 'Configurações',
  allMatches: 'Todos os jogos',
  allPlayers: 'Todos os jogadores',
  followedTeams: 'Próximos jogos das suas seleções',
  latestResults: 'Últimos resultados',
  nextMatches: 'Próximos jogos',
  topScorers: 'Artilheiros',
  phase: {
    beforeKickoff: '2026 · Em breve',
    inProgress: '{{stage}} · Dia {{dayNumber}}',
    finished: '2026 · Resultados',
  },
  countdown: {
    title: 'JOGO DE ABERTURA',
    days: 'dias',
    hours: 'horas',
    minutes: 'min',
    seconds: 'seg',
    description: 'Começa em {{duration}}',
    openMatch: 'Ver a prévia',
  },
  champion: {
    title: 'CAMPEÕES DE 2026',
    result: '{{score}} contra {{opponent}}',
    extraTimeResult: '{{score}} contra {{opponent}} na prorrogação',
    shootoutResult: '{{score}} contra {{opponent}}, {{shootout}} nos pênaltis',
    openFinal: 'Ver a final',
  },
};
