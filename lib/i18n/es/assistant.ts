import type { assistant as english } from '../en/assistant';

export const assistant: typeof english = {
  questionsLeft_zero: 'No te quedan preguntas hoy',
  questionsLeft_one: 'Te queda {{count}} pregunta hoy',
  questionsLeft_other: 'Te quedan {{count}} preguntas hoy',
  questionsLeftShort: '{{count}} para hoy',
  offline: 'El asistente necesita conexión',
  historyFailed: 'Tu conversación anterior no cargó. Reintenta',
  welcome: {
    title: 'Pregunta sobre el torneo',
    message: 'Resultados, táctica y probabilidades, con los datos de los partidos.',
  },
  input: {
    label: 'Tu pregunta',
    placeholder: 'Haz una pregunta',
    send: 'Enviar',
  },
  attachedMatch: {
    label: 'Sobre {{match}}',
    remove: 'Dejar de preguntar sobre {{match}}',
  },
  answer: {
    loading: 'Consultando los datos…',
    forecastNotice: 'Los pronósticos son por diversión, no un consejo',
    report: 'Denunciar esta respuesta',
    sources: {
      MATCH: 'Según los datos del partido',
      POOLS: 'Según tus quinielas',
      TOURNAMENT: 'Según los datos del torneo',
    },
    noSource: 'La IA puede equivocarse',
  },
  cards: {
    teamRank: '{{rank}} del Grupo {{group}}',
    goals_one: '{{count}} gol',
    goals_other: '{{count}} goles',
  },
  limit: {
    title: 'Es todo por hoy',
    freeMessage:
      'Usaste las {{freeLimit}} preguntas gratis de hoy. Se renuevan a las {{time}}; con Premium tienes {{premiumLimit}} al día.',
    premiumMessage: 'Usaste las {{premiumLimit}} preguntas de hoy. Se renuevan a las {{time}}.',
    upgrade: 'Pasar a Premium',
    notSent: 'No enviada',
  },
  consent: {
    title: 'Antes de preguntar',
    sharedTitle: 'Un servicio de IA escribe las respuestas',
    sharedMessage:
      'Recibe tu pregunta, la conversación reciente, el idioma, la zona horaria y, si hace falta, la tabla de tus quinielas.',
    privateTitle: 'Tu correo nunca se envía',
    privateMessage: 'No incluyas datos personales en tus preguntas.',
    mistakesTitle: 'Las respuestas pueden tener errores',
    mistakesMessage: 'Toca la bandera de una respuesta para denunciarla.',
    agree: 'Aceptar y preguntar',
    privacy: 'Política de privacidad',
  },
  clear: {
    action: 'Borrar conversación',
    title: '¿Borrar esta conversación?',
    message: 'Se eliminarán todas tus preguntas y respuestas.',
    confirm: 'Borrar',
  },
  prompts: {
    liveMatch: '¿Cómo va {{home}} vs. {{away}}?',
    matchForecast: '¿Quién gana {{home}} vs. {{away}}?',
    matchReview: '¿Qué definió {{home}} vs. {{away}}?',
    matchForm: '¿Cómo llegan las dos selecciones?',
    matchFormations: '¿Qué formación usó cada uno?',
    matchShots: '¿Quién hizo más tiros?',
    matchPressing: '¿Quién presionó más arriba?',
    teamNextMatch: '¿Cuándo vuelve a jugar {{team}}?',
    teamScorer: '¿Quién es el goleador de {{team}}?',
    teamTitle: '¿{{team}} puede ganar el título?',
    titleForecast: '¿Quién ganará el título?',
    pool: '¿Aún puedo ganar mi quiniela?',
    topScorer: '¿Quién es el goleador?',
    bestDefence: '¿Quién tiene la mejor defensa?',
    fastestPlayer: '¿Quién es el jugador más rápido?',
    youngestPlayer: '¿Quién es el jugador más joven?',
    nextMatches: '¿Cuáles son los próximos partidos?',
  },
};
