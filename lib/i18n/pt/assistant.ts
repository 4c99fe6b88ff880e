import type { assistant as english } from '../en/assistant';

export const assistant: typeof english = {
  questionsLeft_zero: 'Nenhuma pergunta restante hoje',
  questionsLeft_one: '{{count}} pergunta restante hoje',
  questionsLeft_other: '{{count}} perguntas restantes hoje',
  questionsLeftShort: '{{count}} para hoje',
  offline: 'O assistente precisa de conexão',
  historyFailed: 'Sua conversa anterior não carregou. Tente de novo',
  welcome: {
    title: 'Pergunte sobre o torneio',
    message: 'Resultados, tática e chances, com base nos dados dos jogos.',
  },
  input: {
    label: 'Sua pergunta',
    placeholder: 'Faça uma pergunta',
    send: 'Enviar',
  },
  attachedMatch: {
    label: 'Sobre {{match}}',
    remove: 'Parar de perguntar sobre {{match}}',
  },
  answer: {
    loading: 'Consultando os dados…',
    forecastNotice: 'Previsões são por diversão, não são conselho',
    report: 'Denunciar esta resposta',
    sources: {
      MATCH: 'Com base nos dados do jogo',
      POOLS: 'Com base nos seus bolões',
      TOURNAMENT: 'Com base nos dados do torneio',
    },
    noSource: 'A IA pode errar',
  },
  cards: {
    teamRank: '{{rank}} no Grupo {{group}}',
    goals_one: '{{count}} gol',
    goals_other: '{{count}} gols',
  },
  limit: {
    title: 'Por hoje é só',
    freeMessage:
      'Você usou as {{freeLimit}} perguntas grátis de hoje. Elas voltam às {{time}}; com o Premium são {{premiumLimit}} por dia.',
    premiumMessage: 'Você usou as {{premiumLimit}} perguntas de hoje. Elas voltam às {{time}}.',
    upgrade: 'Assinar o Premium',
    notSent: 'Não enviada',
  },
  consent: {
    title: 'Antes de perguntar',
    sharedTitle: 'Um serviço de IA escreve as respostas',
    sharedMessage:
      'Ele recebe sua pergunta, a conversa recente, o idioma, o fuso horário e, quando preciso, a classificação dos seus bolões.',
    privateTitle: 'Seu e-mail nunca é enviado',
    privateMessage: 'Não inclua dados pessoais nas perguntas.',
    mistakesTitle: 'As respostas podem ter erros',
    mistakesMessage: 'Toque na bandeira de uma resposta para denunciá-la.',
    agree: 'Concordar e perguntar',
    privacy: 'Política de privacidade',
  },
  clear: {
    action: 'Limpar conversa',
    title: 'Limpar esta conversa?',
    message: 'Todas as suas perguntas e respostas serão apagadas.',
    confirm: 'Limpar',
  },
  prompts: {
    liveMatch: 'Como está {{home}} x {{away}}?',
    matchForecast: 'Quem vence {{home}} x {{away}}?',
    matchReview: 'O que decidiu {{home}} x {{away}}?',
    matchForm: 'Como chegam as duas seleções?',
    matchFormations: 'Qual o esquema de cada time?',
    matchShots: 'Quem finalizou mais?',
    matchPressing: 'Quem fez mais pressão?',
    teamNextMatch: '{{team}}: quando é o próximo jogo?',
    teamScorer: '{{team}}: quem é o artilheiro?',
    teamTitle: '{{team}} tem chance de título?',
    titleForecast: 'Quem leva o título?',
    pool: 'Ainda posso ganhar meu bolão?',
    topScorer: 'Quem é o artilheiro?',
    bestDefence: 'Quem tem a melhor defesa?',
    fastestPlayer: 'Quem é o jogador mais rápido?',
    youngestPlayer: 'Quem é o jogador mais jovem?',
    nextMatches: 'Quais são os próximos jogos?',
  },
};
