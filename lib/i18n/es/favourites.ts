import type { favourites as english } from '../en/favourites';

export const favourites: typeof english = {
  title: 'Favoritos',
  follow: 'Seguir',
  following: 'Siguiendo',
  teams: 'Selecciones',
  players: 'Jugadores',
  notificationsFor: 'Notificaciones de {{name}}',
  find: 'Buscar a quién seguir',
  emptyTitle: 'Aún no tienes favoritos',
  emptyMessage:
    'Sigue a una selección o a un jugador para ver aquí su próximo partido y enterarte de cada gol.',
  guestTitle: 'Tus selecciones, siempre cerca',
  guestMessage: 'Inicia sesión para seguir a selecciones y jugadores y enterarte de cada gol.',
};
