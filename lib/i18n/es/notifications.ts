import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notificaciones',
  channelName: 'Partidos y pronósticos',
  all: 'Todas las notificaciones',
  types: {
    kickoff: 'Inicio del partido',
    goal: 'Goles',
    halfTime: 'Medio tiempo',
    fullTime: 'Final del partido',
    summary: 'Resúmenes de partidos',
    reminder: 'Recordatorios de pronóstico',
  },
  premiumOnly: 'Con Premium',
  footnote:
    'Las alertas cubren las selecciones y los jugadores que sigues. Los recordatorios llegan como máximo una vez al día, y nunca de madrugada.',
  blocked: 'Notificaciones bloqueadas – abre los ajustes del sistema',
  allow: 'Permitir las notificaciones',
  registrationFailed: 'Este teléfono aún no recibe notificaciones – inténtalo de nuevo',
  offline: 'Conéctate a internet para cambiar tus notificaciones',
  guest: {
    title: 'No te pierdas ni un gol',
    action: 'Inicia sesión para recibir alertas',
  },
};
