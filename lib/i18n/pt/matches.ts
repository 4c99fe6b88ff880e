import type { matches as english } from '../en/matches';

export const matches: typeof english = {
  filter: {
    all: 'Todos',
    following: 'Seguindo',
    stage: 'Fase',
    group: 'Grupo',
    allStages: 'Todas as fases',
    allGroups: 'Todos os grupos',
  },
  noResults: {
    title: 'Nenhum jogo',
    message: 'Nenhum jogo combina com todos estes filtros.',
    action: 'Limpar filtros',
  },
  noFollows: {
    title: 'Você ainda não segue seleções',
    message: 'Siga uma seleção para ver só os jogos dela aqui.',
    action: 'Buscar seleção',
  },
  share: 'Compartilhar jogo',
  shareMessage: '{{description}}. Acompanhe no Noventa.',
  askAi: 'Perguntar',
  askAiAboutMatch: 'Perguntar à IA sobre este jogo',
  regulationScoreAndVenue: '90 minutos: {{score}} · {{venue}}',
  sourceMatches: 'Depende de',
  goalOverlay: 'GOL!',
  goalFor: 'Gol: {{team}}',
  ownGoalMinute: '{{minute}} (contra)',
  penaltyMinute: '{{minute}} (pên.)',
  tabs: {
    preview: 'Prévia',
    timeline: 'Lances',
    lineups: 'Escalação',
    stats: 'Números',
  },
  info: {
    kickoff: 'Início às {{time}}, no seu horário',
    kickoffUnconfirmed: 'Nova data a confirmar',
    referee: 'Arbitragem',
    attendance: 'Público',
  },
  events: {
    GOAL: 'Gol',
    OWN_GOAL: 'Gol contra',
    PENALTY_GOAL: 'Gol de pênalti',
    YELLOW: 'Cartão amarelo',
    RED: 'Cartão vermelho',
    SUB: 'Substituição',
  },
  periods: {
    HALF_TIME: 'Intervalo {{score}}',
    REGULATION_TIME: '90 minutos {{score}}',
    FULL_TIME: 'Fim de jogo {{score}}',
    EXTRA_TIME: 'Fim da prorrogação {{score}}',
  },
  timeline: {
    assist: 'Assistência: {{player}}',
    replaces: 'no lugar de {{player}}',
    secondYellow: 'Segundo amarelo',
    teamStaff: 'Comissão técnica',
    empty: {
      title: 'Nenhum lance ainda',
      message: 'Gols, cartões e substituições aparecem aqui na hora.',
    },
  },
  shootout: {
    title: 'Disputa de pênaltis {{score}}',
    scored: 'Converteu',
    missed: 'Perdeu',
  },
  lineups: {
    caption:
      'Os jogadores estão em linhas pela posição de inscrição, que pode diferir da formação.',
    captain: '{{name}} (c)',
    bench: 'Banco · {{team}}',
    coach: 'Técnico',
    cameOn: '{{position}} · Entrou aos {{minute}}',
    pending: {
      title: 'As escalações ainda não saíram',
      message: 'Volte pouco antes do início do jogo.',
    },
    unavailable: {
      title: 'Sem escalações',
      message: 'Não recebemos as escalações deste jogo.',
    },
  },
  stats: {
    shotsOverTime: 'Finalizações ao longo do jogo',
    yellowCards: 'Cartões amarelos',
    redCards: 'Cartões vermelhos',
    moreAtFullTime: 'Posse, passes e gols esperados chegam no fim do jogo.',
    inPossession: {
      title: 'Com a bola',
      note: 'Os percentuais se referem ao jogo de cada seleção com a bola.',
    },
    outOfPossession: {
      title: 'Sem a bola',
      note: 'Os percentuais se referem ao jogo de cada seleção sem a bola.',
    },
    pending: {
      title: 'Ainda sem números',
      message: 'Volte quando a bola rolar.',
    },
    unavailable: {
      title: 'Sem números',
      message: 'Não recebemos os números deste jogo.',
    },
  },
};
