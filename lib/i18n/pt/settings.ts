import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Configurações',
  guestSubtitle: 'Siga seleções e jogue em bolões',
  favourites: 'Favoritos',
  theme: 'Tema',
  themes: {
    auto: 'Automático',
    light: 'Claro',
    dark: 'Escuro',
  },
  language: 'Idioma',
  account: {
    title: 'Conta',
    offline: 'É preciso conexão para alterar a conta',
    joined: 'Desde {{date}}',
  },
  name: {
    label: 'Nome de exibição',
    hint: 'Aparece nos seus bolões e no ranking global.',
    invalid: 'Use de {{min}} a {{max}} caracteres.',
    done: 'Nome salvo',
  },
  signOut: {
    action: 'Sair',
    title: 'Sair da conta?',
    message:
      'Seus bolões, favoritos e conversas saem deste celular. Tudo volta quando você entrar de novo.',
    confirm: 'Sim, sair',
    done: 'Você saiu da conta',
  },
  deletion: {
    action: 'Excluir meus dados',
    title: 'Excluir seus dados?',
    message:
      'Seu perfil, favoritos, palpites, pontos, participações em bolões e conversas serão excluídos para sempre. Cada bolão seu passa para o participante mais antigo.',
    subscriptionWarning: 'A assinatura Premium continua até você cancelar na loja de apps.',
    appleNotice: 'A Apple pedirá sua confirmação para desconectar o Noventa da sua Conta Apple.',
    confirm: 'Excluir tudo',
    done: 'Sua conta foi excluída',
  },
  about: {
    title: 'Sobre o Noventa',
    version: 'Versão {{version}}',
    unofficialNotice:
      'O Noventa é um app não oficial de torcedores, sem vínculo ou endosso da organização do torneio ou de qualquer seleção.',
    legal: 'Informações legais',
    credits: 'Créditos dos dados',
  },
  legalPages: {
    privacy: 'Política de privacidade',
    terms: 'Termos de uso',
    'delete-data': 'Como excluir seus dados',
  },
  credits: {
    results: 'Jogos, resultados, elencos, escalações, lances e estádios',
    statistics: 'Assistências, posse, escanteios, faltas e impedimentos',
    analytics:
      'Gols esperados, finalizações, passes, fases de jogo e estatísticas de jogadores, selecionados e reestruturados da World Cup 2026 Analytics Platform, baseada em relatórios públicos da organização',
    teams: 'Ranking, cores, nomes traduzidos, técnicos e formações',
    thirdPlaces: 'Cruzamentos dos terceiros colocados',
    history: 'Resultados históricos usados nas previsões',
    flags: 'Bandeiras',
  },
};
