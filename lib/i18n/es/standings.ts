import type { standings as english } from '../en/standings';

export const standings: typeof english = {
  views: {
    groups: 'Grupos',
    bracket: 'Llaves',
    players: 'Jugadores',
  },
  table: {
    live: 'EN VIVO · Parcial',
    complete: 'Finalizado',
    thirdPlaced: 'Terceros de grupo',
    bestThirds: 'Terceros',
    thirdPlacedRule:
      'Avanzan los {{qualifierCount}} mejores, por puntos, diferencia de goles, goles a favor, juego limpio y ranking mundial.',
    tieBreakRule:
      'El empate en puntos se define por los partidos entre sí y luego por diferencia de goles, goles a favor, juego limpio y ranking mundial.',
  },
  columns: {
    played: 'Partidos jugados',
    won: 'Ganados',
    drawn: 'Empatados',
    lost: 'Perdidos',
    gf: 'Goles a favor',
    ga: 'Goles en contra',
    goalDifference: 'Diferencia de goles',
    points: 'Puntos',
  },
  shortColumns: {
    played: 'PJ',
    won: 'G',
    drawn: 'E',
    lost: 'P',
    gf: 'GF',
    ga: 'GC',
    goalDifference: 'DG',
    points: 'Pts',
  },
  zones: {
    QUALIFYING: 'Pasa a 16avos',
    CONDITIONAL: 'Pasa si es de los {{qualifierCount}} mejores terceros',
  },
  bracket: {
    title: 'Llaves de la fase final',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    showAll: 'Ver todas las llaves',
    showList: 'Ver como lista',
    showTree: 'Ver como llaves',
    matchNumber: 'Partido {{number}}',
    shootout: 'Pen.',
    emptyTitle: 'Aún no hay llaves',
    emptyMessage: 'Aparecerán en cuanto se publique el calendario de la fase final.',
  },
  statistics: {
    goals: 'Goles',
    assists: 'Asistencias',
    minutes: 'Minutos',
    cards: 'Tarjetas',
  },
  counts: {
    goals_one: '{{count}} gol',
    goals_other: '{{count}} goles',
    assists_one: '{{count}} asistencia',
    assists_other: '{{count}} asistencias',
    minutes_one: '{{count}} minuto',
    minutes_other: '{{count}} minutos',
    yellow_one: '{{count}} tarjeta amarilla',
    yellow_other: '{{count}} tarjetas amarillas',
    red_one: '{{count}} tarjeta roja',
    red_other: '{{count}} tarjetas rojas',
  },
  leaders: {
    emptyTitle: 'Aún no hay líderes',
    emptyMessage: 'Los jugadores aparecen aquí en cuanto terminan sus partidos.',
  },
  seeSchedule: 'Ver el calendario',
};
