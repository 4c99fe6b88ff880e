import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notificações',
  channelName: 'Jogos e palpites',
  all: 'Todas as notificações',
  types: {
    kickoff: 'Início do jogo',
    goal: 'Gols',
    halfTime: 'Intervalo',
    fullTime: 'Fim de jogo',
    summary: 'Resumos dos jogos',
    reminder: 'Lembretes de palpite',
  },
  premiumOnly: 'Com o Premium',
  footnote:
    'Os alertas valem para as seleções e os jogadores que você segue. Os lembretes chegam no máximo uma vez por dia, e nunca de madrugada.',
  blocked: 'Notificações bloqueadas – abra as configurações do sistema',
  allow: 'Permitir notificações neste celular',
  registrationFailed: 'Este celular ainda não recebe notificações – tente de novo',
  offline: 'Conecte-se à internet para alterar as notificações',
  guest: {
    title: 'Não perca nenhum gol',
    action: 'Entre para receber alertas',
  },
};
