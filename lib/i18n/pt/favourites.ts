import type { favourites as english } from '../en/favourites';

export const favourites: typeof english = {
  title: 'Favoritos',
  follow: 'Seguir',
  following: 'Seguindo',
  teams: 'Seleções',
  players: 'Jogadores',
  notificationsFor: 'Notificações de {{name}}',
  find: 'Buscar seleções e jogadores',
  emptyTitle: 'Nenhum favorito ainda',
  emptyMessage: 'Siga uma seleção ou um jogador para ver aqui o próximo jogo e saber de cada gol.',
  guestTitle: 'Suas seleções sempre por perto',
  guestMessage: 'Entre para seguir seleções e jogadores e saber de cada gol.',
};
