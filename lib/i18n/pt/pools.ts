import type { pools as english } from '../en/pools';

export const pools: typeof english = {
  points_one: '{{count}} pt',
  points_other: '{{count}} pts',
  points_zero: '0 pts',
  memberCount_one: '{{count}} participante',
  memberCount_other: '{{count}} participantes',
  ownName: '{{name}} · Você',
  offline: {
    title: 'Os bolões precisam de conexão',
    message: 'A classificação e os palpites voltam assim que você estiver online.',
  },
  notUpdating: 'Desatualizado. Toque para tentar de novo.',
  notFound: {
    title: 'Bolão indisponível',
    action: 'Ver meus bolões',
  },
  guest: {
    title: 'Vença seus amigos',
    message: 'Entre para dar palpites e ver a classificação mudar durante o jogo.',
    pendingInvite: 'Convite {{code}} pendente',
  },
  list: {
    title: 'Seus bolões',
    showAll: 'Ver todos os {{total}} bolões',
    emptyTitle: 'Jogue contra seus amigos',
    emptyMessage:
      'Crie um bolão e envie o código, ou entre em um. Seus palpites abertos vão com você.',
    create: 'Criar',
    join: 'Usar código',
  },
  scoring: {
    title: 'Como funciona a pontuação',
    exact: 'Placar exato',
    exactExample: 'Você diz 2–1, termina 2–1',
    outcome: 'Resultado certo',
    outcomeExample: 'Você diz 2–1, termina 1–0',
    miss: 'Qualquer outro caso',
    missExample: 'Você diz 2–1, termina 1–1',
    regulationTime: 'Valem só os 90 minutos e os acréscimos, sem prorrogação nem pênaltis.',
    lock: 'Os palpites fecham no início do jogo. Só então seus amigos podem vê-los.',
    rescheduling: 'Um jogo adiado fica aberto até o novo horário. Um jogo cancelado não conta.',
    tieBreak:
      'Empate em pontos? Vence quem tem mais placares exatos e, depois, quem entrou primeiro.',
  },
  name: {
    label: 'Nome do bolão',
    placeholder: 'Família, trabalho, pelada…',
    hint: 'De {{min}} a {{max}} caracteres',
    error: 'Use de {{min}} a {{max}} caracteres.',
  },
  create: {
    title: 'Criar um bolão',
    visibility: 'Visibilidade',
    private: 'Privado',
    privateDescription: 'Só entra quem tem o código de convite, até {{max}} participantes.',
    submit: 'Criar bolão',
  },
  join: {
    title: 'Entrar em um bolão',
    invitedTitle: 'Você tem um convite',
    invitedMessage: 'Dê seus palpites e veja a classificação mudar durante cada jogo.',
    hint: 'Digite os 6 caracteres ou cole o convite inteiro.',
    required: 'Digite o código de 6 caracteres.',
    paste: 'Colar convite',
    nothingToPaste: 'Copie antes um convite ou o código.',
    submit: 'Entrar no bolão',
    signIn: 'Entre para participar',
  },
  predictOnce: {
    title: 'Palpite uma vez só',
    description:
      'Seus palpites abertos são copiados para este bolão. Os pontos valem a partir da sua entrada.',
  },
  invite: {
    code: 'Código de convite',
    copy: 'Copiar o código de convite {{code}}',
    copied: 'Código copiado',
    share: 'Convidar',
    message: 'Entre no meu bolão “{{name}}” no Noventa com o código {{code}}:\n{{link}}',
    readyTitle: 'Seu bolão está pronto',
    readyMessage: 'Envie o código aos seus amigos. Eles aparecem aqui assim que entrarem.',
  },
  leaderboard: {
    provisional: 'Se acabar agora',
    confirmed: 'Confirmado',
    exact: 'Exato',
    outcome: 'Result.',
    points: 'Pts',
    row: '{{rank}}, {{name}}, {{points}}, placares exatos: {{exactHits}}, resultados: {{outcomeHits}}',
    rankUp: 'subiu {{positions}}',
    rankDown: 'caiu {{positions}}',
  },
  image: {
    title: 'Compartilhar classificação',
    share: 'Compartilhar imagem',
  },
  winner: {
    label: 'CAMPEÃO DO BOLÃO',
    totals: '{{points}} · Placares exatos: {{exactHits}}',
  },
  finalRank: 'Você ficou em {{rank}} de {{total, number}}',
  global: {
    title: 'Ranking global',
    poolName: 'Bolão global',
    tagline: 'Enfrente o mundo todo',
    ownRank: 'Você está em {{rank}} de {{total, number}}',
    description: 'Os {{size}} melhores, atualizados após cada jogo',
  },
  member: {
    report: 'Denunciar este nome',
    hiddenPredictions: 'Os palpites de outros torcedores só aparecem em bolões privados.',
  },
  settings: {
    title: 'Ajustes do bolão',
    rename: 'Salvar nome',
    renamed: 'Nome do bolão alterado',
    owner: 'Dono do bolão',
    report: 'Denunciar nome do bolão',
  },
  regenerate: {
    action: 'Gerar novo código',
    title: 'Trocar o código de convite?',
    message:
      'O código {{code}} e os convites já enviados deixam de funcionar. Os participantes continuam.',
    confirm: 'Trocar código',
  },
  remove: {
    action: 'Remover {{name}}',
    title: 'Remover {{name}}?',
    message:
      'Os pontos e palpites dessa pessoa neste bolão serão apagados, e ela não poderá voltar com o código atual.',
    confirm: 'Remover participante',
  },
  leave: {
    action: 'Sair do bolão',
    title: 'Sair de {{name}}?',
    memberMessage: 'Seus pontos e palpites neste bolão serão apagados. Os outros bolões não mudam.',
    ownerMessage:
      'Seus pontos e palpites neste bolão serão apagados, e quem entrou primeiro passa a ser o dono.',
    lastMemberMessage: 'Só você participa, então o bolão será excluído com seus pontos e palpites.',
    confirm: 'Sair',
    done: 'Você saiu de {{name}}',
  },
  delete: {
    action: 'Excluir bolão',
    title: 'Excluir {{name}}?',
    message:
      'A classificação e os palpites de todos neste bolão serão apagados. Não é possível desfazer.',
    confirm: 'Excluir para todos',
    done: 'Bolão excluído',
  },
};
