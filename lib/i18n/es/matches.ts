import type { matches as english } from '../en/matches';

export const matches: typeof english = {
  filter: {
    all: 'Todos',
    following: 'Siguiendo',
    stage: 'Fase',
    group: 'Grupo',
    allStages: 'Todas las fases',
    allGroups: 'Todos los grupos',
  },
  noResults: {
    title: 'Ningún partido',
    message: 'Ningún partido cumple todos estos filtros.',
    action: 'Quitar filtros',
  },
  noFollows: {
    title: 'Aún no sigues selecciones',
    message: 'Sigue a una selección para ver aquí solo sus partidos.',
    action: 'Buscar selección',
  },
  share: 'Compartir partido',
  shareMessage: '{{description}}. Síguelo en Noventa.',
  askAi: 'Preguntar',
  askAiAboutMatch: 'Preguntar a la IA sobre este partido',
  regulationScoreAndVenue: '90 minutos: {{score}} · {{venue}}',
  sourceMatches: 'Depende de',
  goalOverlay: '¡GOL!',
  goalFor: 'Gol de {{team}}',
  ownGoalMinute: '{{minute}} (a.g.)',
  penaltyMinute: '{{minute}} (pen.)',
  tabs: {
    preview: 'Previa',
    timeline: 'Jugadas',
    lineups: 'Equipos',
    stats: 'Datos',
  },
  info: {
    kickoff: 'Inicio a las {{time}}, en tu horario',
    kickoffUnconfirmed: 'Nueva fecha por confirmar',
    referee: 'Arbitraje',
    attendance: 'Espectadores',
  },
  events: {
    GOAL: 'Gol',
    OWN_GOAL: 'Autogol',
    PENALTY_GOAL: 'Gol de penal',
    YELLOW: 'Tarjeta amarilla',
    RED: 'Tarjeta roja',
    SUB: 'Cambio',
  },
  periods: {
    HALF_TIME: 'Descanso {{score}}',
    REGULATION_TIME: '90 minutos {{score}}',
    FULL_TIME: 'Final del partido {{score}}',
    EXTRA_TIME: 'Final de la prórroga {{score}}',
  },
  timeline: {
    assist: 'Asistencia: {{player}}',
    replaces: 'por {{player}}',
    secondYellow: 'Segunda amarilla',
    teamStaff: 'Cuerpo técnico',
    empty: {
      title: 'Aún no hay jugadas',
      message: 'Los goles, las tarjetas y los cambios aparecen aquí al momento.',
    },
  },
  shootout: {
    title: 'Tanda de penales {{score}}',
    scored: 'Anotó',
    missed: 'Falló',
  },
  lineups: {
    caption:
      'Los jugadores aparecen en filas según su posición inscrita, que puede diferir de la formación.',
    captain: '{{name}} (c)',
    bench: 'Suplentes · {{team}}',
    coach: 'Técnico',
    cameOn: '{{position}} · Entró al {{minute}}',
    pending: {
      title: 'Aún no hay alineaciones',
      message: 'Vuelve poco antes del inicio del partido.',
    },
    unavailable: {
      title: 'Sin alineaciones',
      message: 'No recibimos las alineaciones de este partido.',
    },
  },
  stats: {
    shotsOverTime: 'Remates a lo largo del partido',
    yellowCards: 'Tarjetas amarillas',
    redCards: 'Tarjetas rojas',
    moreAtFullTime: 'La posesión, los pases y los goles esperados llegan al final.',
    inPossession: {
      title: 'Con el balón',
      note: 'Los porcentajes se refieren al juego de cada selección con el balón.',
    },
    outOfPossession: {
      title: 'Sin el balón',
      note: 'Los porcentajes se refieren al juego de cada selección sin el balón.',
    },
    pending: {
      title: 'Aún no hay datos',
      message: 'Vuelve cuando ruede el balón.',
    },
    unavailable: {
      title: 'Sin datos',
      message: 'No recibimos los datos de este partido.',
    },
  },
};
