import type { accounts as english } from '../en/accounts';

export const accounts: typeof english = {
  onboarding: {
    tagline: 'Cada jogo, cada palpite, cada amigo.',
    skip: 'Pular',
  },
  features: {
    live: {
      title: 'Acompanhe ao vivo',
      subtitle: 'Gols, escalações e tabelas',
    },
    pools: {
      title: 'Vença seus amigos',
      subtitle: 'Um palpite para todos os bolões',
    },
    assistant: {
      title: 'Pergunte o que quiser',
      subtitle: 'Respostas com dados do torneio',
    },
    follows: {
      title: 'Não perca nenhum gol',
      subtitle: 'Alertas de seleções e jogadores',
    },
    ranking: {
      title: 'Desafie o mundo',
      subtitle: 'Suba no ranking global',
    },
  },
  prompts: {
    general: {
      title: 'Entre no Noventa',
      message: 'É grátis e não precisa de senha.',
    },
    follow: {
      title: 'Entre para seguir',
      message: 'Seu favorito é salvo logo em seguida.',
    },
    joinPool: {
      title: 'Entre para participar',
      message: 'Seu convite abre logo em seguida.',
    },
    createPool: {
      title: 'Entre para criar um bolão',
      message: 'Depois, dê um nome e chame os amigos.',
    },
  },
  options: {
    email: 'Continuar com e-mail',
    provider: 'Continuar com {{provider}}',
    offline: 'É preciso conexão para entrar',
    legalNotice:
      'Ao continuar, você aceita os <terms>Termos de uso</terms> e a <privacy>Política de privacidade</privacy>.',
  },
  address: {
    title: 'Qual é o seu e-mail?',
    message: 'Enviaremos um link e um código. Sem senha.',
    label: 'Endereço de e-mail',
    hint: 'Ele não aparece para outros torcedores.',
    invalid: 'Digite um e-mail válido.',
    submit: 'Enviar link',
  },
  code: {
    title: 'Confira seu e-mail',
    message: 'Abra o link neste celular ou digite o código abaixo.',
    label: 'Código de 6 dígitos',
    hint: 'Não chegou? Veja a pasta de spam.',
    change: 'Trocar',
    changeAddress: 'Enviado para {{email}}. Trocar e-mail',
    unusableTitle: 'Vamos tentar de novo',
  },
  resend: {
    submit: 'Enviar novo e-mail',
    countdown: 'Reenviar em {{seconds}} s',
    done: 'Novo e-mail enviado',
  },
  link: {
    progress: 'Entrando…',
  },
  signedIn: {
    title: 'Você já entrou',
    message: 'Você está jogando como {{name}}.',
    action: 'Continuar',
  },
};
