import type { accounts as english } from '../en/accounts';

export const accounts: typeof english = {
  onboarding: {
    tagline: 'Tus partidos, pronósticos y amigos.',
    skip: 'Omitir',
  },
  features: {
    live: {
      title: 'Síguelo en vivo',
      subtitle: 'Goles, alineaciones y tablas',
    },
    pools: {
      title: 'Gánales a tus amigos',
      subtitle: 'Un pronóstico, varias quinielas',
    },
    assistant: {
      title: 'Pregunta lo que quieras',
      subtitle: 'Respuestas con datos del torneo',
    },
    follows: {
      title: 'No te pierdas ni un gol',
      subtitle: 'Alertas de tus favoritos',
    },
    ranking: {
      title: 'Desafía al mundo',
      subtitle: 'Sube en la clasificación global',
    },
  },
  prompts: {
    general: {
      title: 'Inicia sesión en Noventa',
      message: 'Es gratis y no necesitas contraseña.',
    },
    follow: {
      title: 'Inicia sesión para seguir',
      message: 'Tu favorito se guarda justo después.',
    },
    joinPool: {
      title: 'Inicia sesión para unirte',
      message: 'Tu invitación se abre justo después.',
    },
    createPool: {
      title: 'Inicia sesión para crear una quiniela',
      message: 'Luego ponle nombre e invita a tus amigos.',
    },
  },
  options: {
    email: 'Continuar con correo',
    provider: 'Continuar con {{provider}}',
    offline: 'Necesitas conexión para iniciar sesión',
    legalNotice:
      'Al continuar aceptas los <terms>Términos de uso</terms> y la <privacy>Política de privacidad</privacy>.',
  },
  address: {
    title: '¿Cuál es tu correo?',
    message: 'Te enviaremos un enlace y un código. Sin contraseña.',
    label: 'Correo electrónico',
    hint: 'Ningún otro aficionado lo verá.',
    invalid: 'Escribe un correo válido.',
    submit: 'Enviar enlace',
  },
  code: {
    title: 'Revisa tu correo',
    message: 'Abre el enlace en este teléfono o escribe el código.',
    label: 'Código de 6 dígitos',
    hint: '¿No llega? Revisa la carpeta de spam.',
    change: 'Cambiar',
    changeAddress: 'Enviado a {{email}}. Cambiar correo',
    unusableTitle: 'Intentémoslo de nuevo',
  },
  resend: {
    submit: 'Enviar otro correo',
    countdown: 'Reenviar en {{seconds}} s',
    done: 'Nuevo correo enviado',
  },
  link: {
    progress: 'Iniciando sesión…',
  },
  signedIn: {
    title: 'Ya iniciaste sesión',
    message: 'Estás jugando como {{name}}.',
    action: 'Continuar',
  },
};
