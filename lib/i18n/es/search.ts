import type { search as english } from '../en/search';

export const search: typeof english = {
  label: 'Buscar selecciones y jugadores',
  placeholder: 'Selección, jugador o club',
  clear: 'Borrar búsqueda',
  teams: 'Selecciones',
  players: 'Jugadores',
  topScorers: 'Goleadores',
  truncated:
    'Se muestran {{visibleCount}} de {{totalCount}} jugadores. Sigue escribiendo para afinar.',
  emptyTitle: 'Sin resultados',
  emptyMessage:
    'Nada coincide con “{{query}}”. Revisa la ortografía o prueba con un apellido o un país.',
  browse: 'Ver todas las selecciones',
};
