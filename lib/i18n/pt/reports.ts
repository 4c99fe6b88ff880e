import type { reports as english } from '../en/reports';

export const reports: typeof english = {
  titles: {
    PREMATCH: 'Análise pré-jogo',
    SUMMARY: 'Resumo',
  },
  disclaimer: 'Por diversão, não é conselho',
  suggestion: {
    title: 'Sugestão da IA',
    apply: 'Usar a sugestão da IA {{score}} em {{teams}}',
    notice: 'As sugestões da IA são diversão, não conselho.',
    reason: 'Mais pontos no bolão, em média',
    points_zero: 'Não rendeu pontos',
    points_one: 'Rendeu {{count}} ponto',
    points_other: 'Rendeu {{count}} pontos',
  },
  forecast: {
    title: 'Previsão',
    period: '90 minutos',
    pastTitle: 'Previsão pré-jogo',
  },
  text: {
    titles: {
      PREMATCH: 'O que esperar',
      SUMMARY: 'A história do jogo',
    },
    author: 'Escrito por IA',
    source: 'Com dados do torneio. A IA pode errar.',
    report: 'Denunciar este texto',
    generating: 'Escrevendo seu resumo…',
  },
  figures: {
    title: 'Principais números',
    averages: 'Média por jogo',
  },
  locked: {
    titles: {
      PREMATCH: 'Entenda o jogo antes de começar',
      SUMMARY: 'O jogo inteiro em um minuto',
    },
    messages: {
      PREMATCH: 'O Premium traz as chances de cada seleção, um placar sugerido e o duelo tático.',
      SUMMARY:
        'O Premium conta como o jogo foi decidido, quem se destacou e o que dizem os números.',
    },
    action: 'Conhecer o Premium',
  },
  states: {
    TEAMS_UNDECIDED: {
      title: 'Seleções ainda indefinidas',
      message: 'A análise chega nas 24 horas antes do jogo.',
    },
    TOO_EARLY: {
      title: 'Ainda não disponível',
      message: 'A análise chega 24 horas antes do jogo, com os resultados mais recentes.',
    },
    PENDING: {
      title: 'Ainda não está pronta',
      message: 'A análise aparece aqui assim que for escrita.',
    },
    STARTED: {
      title: 'A bola já rolou',
      message: 'A análise fica disponível até o início do jogo. O resumo sai após o apito final.',
    },
    UNFINISHED: {
      title: 'Ainda não disponível',
      message: 'O resumo chega poucos minutos após o apito final.',
    },
    CANCELLED: {
      title: 'Jogo cancelado',
      message: 'Um jogo cancelado não tem análise nem resumo.',
    },
    OFFLINE: {
      title: 'Você está sem internet',
      message: 'O texto aparece aqui assim que você estiver online.',
    },
    FAILED: {
      title: 'Ainda sem resumo',
      message: 'Não foi possível escrevê-lo agora. Tente de novo.',
    },
  },
  countdown: 'Pronta em {{duration}}',
  openMatch: 'Abrir o jogo',
};
