import type { reports as english } from '../en/reports';

export const reports: typeof english = {
  titles: {
    PREMATCH: 'Análisis previo',
    SUMMARY: 'Resumen',
  },
  disclaimer: 'Por diversión, no es un consejo',
  suggestion: {
    title: 'Sugerencia de IA',
    apply: 'Usar la sugerencia de IA {{score}} en {{teams}}',
    notice: 'Sugerencias de IA: por diversión, no consejos.',
    reason: 'Más puntos en la quiniela, en promedio',
    points_zero: 'No sumó puntos',
    points_one: 'Sumó {{count}} punto',
    points_other: 'Sumó {{count}} puntos',
  },
  forecast: {
    title: 'Predicción',
    period: '90 minutos',
    pastTitle: 'Predicción previa',
  },
  text: {
    titles: {
      PREMATCH: 'Qué esperar',
      SUMMARY: 'La historia del partido',
    },
    author: 'Escrito por IA',
    source: 'Con datos del torneo. La IA puede equivocarse.',
    report: 'Reportar este texto',
    generating: 'Escribiendo tu resumen…',
  },
  figures: {
    title: 'Cifras clave',
    averages: 'Promedio por partido',
  },
  locked: {
    titles: {
      PREMATCH: 'Entiende el partido antes de que empiece',
      SUMMARY: 'Todo el partido en un minuto',
    },
    messages: {
      PREMATCH:
        'Premium incluye las probabilidades de cada selección, un marcador sugerido y el duelo táctico.',
      SUMMARY: 'Premium te cuenta cómo se decidió, quién destacó y qué dicen los números.',
    },
    action: 'Ver Premium',
  },
  states: {
    TEAMS_UNDECIDED: {
      title: 'Selecciones por definir',
      message: 'El análisis llega en las 24 horas previas al partido.',
    },
    TOO_EARLY: {
      title: 'Aún no disponible',
      message: 'El análisis llega 24 horas antes del partido, con los últimos resultados.',
    },
    PENDING: {
      title: 'Aún no está listo',
      message: 'El análisis aparecerá aquí en cuanto esté escrito.',
    },
    STARTED: {
      title: 'El partido ya comenzó',
      message:
        'El análisis está disponible hasta el inicio. El resumen llega al final del partido.',
    },
    UNFINISHED: {
      title: 'Aún no disponible',
      message: 'El resumen llega unos minutos después del final.',
    },
    CANCELLED: {
      title: 'Partido cancelado',
      message: 'Un partido cancelado no tiene análisis ni resumen.',
    },
    OFFLINE: {
      title: 'Estás sin conexión',
      message: 'El texto aparecerá aquí en cuanto te conectes.',
    },
    FAILED: {
      title: 'Aún no hay resumen',
      message: 'No pudimos escribirlo ahora. Inténtalo de nuevo.',
    },
  },
  countdown: 'Listo en {{duration}}',
  openMatch: 'Abrir el partido',
};
