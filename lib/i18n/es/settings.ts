import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  guestSubtitle: 'Sigue selecciones y juega quinielas',
  favourites: 'Favoritos',
  theme: 'Tema',
  themes: {
    auto: 'Automático',
    light: 'Claro',
    dark: 'Oscuro',
  },
  language: 'Idioma',
  account: {
    title: 'Cuenta',
    offline: 'Conéctate para editar tu cuenta',
    joined: 'Alta: {{date}}',
  },
  name: {
    label: 'Nombre visible',
    hint: 'Aparece en tus quinielas y en la clasificación global.',
    invalid: 'Usa de {{min}} a {{max}} caracteres.',
    done: 'Nombre guardado',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Tus quinielas, favoritos y chat se quitan de este teléfono. Volverán cuando inicies sesión de nuevo.',
    confirm: 'Sí, cerrar sesión',
    done: 'Cerraste sesión',
  },
  deletion: {
    action: 'Eliminar mis datos',
    title: '¿Eliminar tus datos?',
    message:
      'Tu perfil, favoritos, pronósticos, puntos, participación en quinielas e historial de chat se eliminarán para siempre. Cada quiniela tuya pasa a su miembro más antiguo.',
    subscriptionWarning:
      'La suscripción Premium continúa hasta que la canceles en tu tienda de apps.',
    appleNotice: 'Apple te pedirá confirmar para desconectar Noventa de tu Cuenta de Apple.',
    confirm: 'Eliminar todo',
    done: 'Tu cuenta se eliminó',
  },
  about: {
    title: 'Acerca de Noventa',
    version: 'Versión {{version}}',
    unofficialNotice:
      'Noventa es una app no oficial de aficionados, sin afiliación ni respaldo de la organización del torneo ni de ninguna selección.',
    legal: 'Información legal',
    credits: 'Créditos de los datos',
  },
  legalPages: {
    privacy: 'Política de privacidad',
    terms: 'Términos de uso',
    'delete-data': 'Cómo eliminar tus datos',
  },
  credits: {
    results: 'Partidos, resultados, planteles, alineaciones, jugadas y estadios',
    statistics: 'Asistencias, posesión, tiros de esquina, faltas y fueras de juego',
    analytics:
      'Goles esperados, tiros, pases, fases de juego y estadísticas de jugadores, seleccionados y reestructurados de World Cup 2026 Analytics Platform, basada en informes públicos de la organización',
    teams: 'Ranking, colores, nombres traducidos, entrenadores y formaciones',
    thirdPlaces: 'Cruces de los terceros de grupo',
    history: 'Resultados históricos usados en las predicciones',
    flags: 'Banderas',
  },
};
