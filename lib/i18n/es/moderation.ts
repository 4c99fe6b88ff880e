import type { moderation as english } from '../en/moderation';

export const moderation: typeof english = {
  titles: {
    DISPLAY_NAME: '¿Reportar este nombre?',
    POOL_NAME: '¿Reportar el nombre de esta quiniela?',
    AI_ANSWER: '¿Reportar esta respuesta?',
    AI_REPORT: '¿Reportar este texto?',
  },
  message: 'Avísanos si es ofensivo, dañino o engañoso. Otros aficionados no ven tu reporte.',
  submit: 'Enviar reporte',
  submitted: 'Gracias. Enviamos tu reporte.',
};
