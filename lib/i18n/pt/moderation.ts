import type { moderation as english } from '../en/moderation';

export const moderation: typeof english = {
  titles: {
    DISPLAY_NAME: 'Denunciar este nome?',
    POOL_NAME: 'Denunciar o nome deste bolão?',
    AI_ANSWER: 'Denunciar esta resposta?',
    AI_REPORT: 'Denunciar este texto?',
  },
  message:
    'Avise se for ofensivo, prejudicial ou enganoso. Outros torcedores não veem sua denúncia.',
  submit: 'Enviar denúncia',
  submitted: 'Obrigado. Sua denúncia foi enviada.',
};
