import type { home as english } from '../en/home';

export const home: typeof english = {
  favourites: 'Favoritos',
  settings: 'Ajustes',
  allMatches: 'Todos los partidos',
  allPlayers: 'Todos los jugadores',
  followedTeams: 'Lo próximo de tus selecciones',
  latestResults: 'Últimos resultados',
  nextMatches: 'Próximos partidos',
  topScorers: 'Goleadores',
  phase: {
    beforeKickoff: '2026 · Muy pronto',
    inProgress: '{{stage}} · Día {{dayNumber}}',
    finished: '2026 · Resultados',
  },
  countdown: {
    title: 'PARTIDO INAUGURAL',
    days: 'días',
    hours: 'horas',
    minutes: 'min',
    seconds: 'seg',
    description: 'Empieza en {{duration}}',
    openMatch: 'Ver la previa',
  },
  champion: {
    title: 'CAMPEONES DE 2026',
    result: '{{score}} contra {{opponent}}',
    extraTimeResult: '{{score}} contra {{opponent}} en la prórroga',
    shootoutResult: '{{score}} contra {{opponent}}, {{shootout}} en penales',
    openFinal: 'Ver la final',
  },
};
