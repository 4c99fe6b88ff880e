import type { premium as english } from '../en/premium';

export const premium: typeof english = {
  title: 'Premium',
  ad: {
    label: 'Anuncio',
    title: 'Hazte Premium',
    message: 'Análisis de partidos, sin anuncios',
  },
  status: {
    free: 'Plan gratis',
    active: 'Activo',
    expired: 'Vencido',
  },
  headline: {
    free: 'Mira el juego a fondo',
    active: 'Eres Premium',
    expired: 'Vuelve a Premium',
  },
  subheading: {
    free: 'Las quinielas y los puntos son iguales para todos.',
    active: 'Tu plan está vigente hasta el {{date}}.',
    expired: 'Tu plan terminó el {{date}}.',
  },
  benefits: {
    freeColumn: 'Gratis',
    questions: 'Preguntas al día',
    analysis: 'Análisis previo',
    summaries: 'Resúmenes de partidos',
    suggestions: 'Sugerencias de IA',
    noAds: 'Sin anuncios',
    limitsLabel: '{{benefit}}: {{free}} en el plan gratis, {{premium}} con Premium',
    premiumOnlyLabel: '{{benefit}}: solo con Premium',
  },
  plans: {
    month: {
      name: 'Mensual',
      renewal: 'Se renueva cada mes',
      subscribe: 'Suscribirme por {{price}} al mes',
    },
    year: {
      name: 'Anual',
      renewal: 'Se renueva cada año',
      subscribe: 'Suscribirme por {{price}} al año',
    },
  },
  plansUnavailable: 'Planes no disponibles',
  signIn: 'Inicia sesión para suscribirte',
  restore: 'Restaurar compras',
  cancelled: 'Compra cancelada. No se te cobró nada.',
  unverified: {
    title: 'Falta un paso',
    message: 'La tienda ya tiene tu suscripción. Actívala en esta cuenta, sin otro cobro.',
    action: 'Activar Premium',
  },
  activated: 'Te damos la bienvenida a Premium',
  manage: {
    title: 'Administrar suscripción',
    subtitle: 'Cámbiala o cancélala',
  },
  renewalTerms: 'Se renueva hasta que la canceles en la tienda.',
  terms: 'Términos',
  privacy: 'Privacidad',
};
