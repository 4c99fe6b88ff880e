import type { premium as english } from '../en/premium';

export const premium: typeof english = {
  title: 'Premium',
  ad: {
    label: 'Anúncio',
    title: 'Seja Premium',
    message: 'Análises dos jogos, sem anúncios',
  },
  status: {
    free: 'Plano grátis',
    active: 'Ativo',
    expired: 'Expirado',
  },
  headline: {
    free: 'Veja o jogo a fundo',
    active: 'Você é Premium',
    expired: 'Volte ao Premium',
  },
  subheading: {
    free: 'Bolões e pontuação são iguais para todos.',
    active: 'Seu plano vale até {{date}}.',
    expired: 'Seu plano terminou em {{date}}.',
  },
  benefits: {
    freeColumn: 'Grátis',
    questions: 'Perguntas por dia',
    analysis: 'Análise pré-jogo',
    summaries: 'Resumos dos jogos',
    suggestions: 'Sugestões da IA',
    noAds: 'Sem anúncios',
    limitsLabel: '{{benefit}}: {{free}} no plano grátis, {{premium}} com o Premium',
    premiumOnlyLabel: '{{benefit}}: só com o Premium',
  },
  plans: {
    month: {
      name: 'Mensal',
      renewal: 'Renova todo mês',
      subscribe: 'Assinar por {{price}} ao mês',
    },
    year: {
      name: 'Anual',
      renewal: 'Renova todo ano',
      subscribe: 'Assinar por {{price}} ao ano',
    },
  },
  plansUnavailable: 'Planos indisponíveis',
  signIn: 'Entre para assinar',
  restore: 'Restaurar compras',
  cancelled: 'Compra cancelada. Nada foi cobrado.',
  unverified: {
    title: 'Falta um passo',
    message: 'A loja já tem a sua assinatura. Ative-a nesta conta, sem nova cobrança.',
    action: 'Ativar o Premium',
  },
  activated: 'Boas-vindas ao Premium',
  manage: {
    title: 'Gerenciar assinatura',
    subtitle: 'Altere ou cancele na loja',
  },
  renewalTerms: 'Renova até você cancelar na sua conta da loja.',
  terms: 'Termos',
  privacy: 'Privacidade',
};
