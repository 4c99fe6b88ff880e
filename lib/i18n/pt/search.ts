import type { search as english } from '../en/search';

export const search: typeof english = {
  label: 'Buscar seleções e jogadores',
  placeholder: 'Seleção, jogador ou clube',
  clear: 'Limpar busca',
  teams: 'Seleções',
  players: 'Jogadores',
  topScorers: 'Artilheiros',
  truncated:
    'Mostrando {{visibleCount}} de {{totalCount}} jogadores. Continue digitando para refinar.',
  emptyTitle: 'Nenhum resultado',
  emptyMessage: 'Nada corresponde a “{{query}}”. Confira a grafia ou tente um sobrenome ou país.',
  browse: 'Ver todas as seleções',
};
