import type { pools as english } from '../en/pools';

export const pools: typeof english = {
  points_one: '{{count}} pt',
  points_other: '{{count}} pts',
  points_zero: '0 pts',
  memberCount_one: '{{count}} miembro',
  memberCount_other: '{{count}} miembros',
  ownName: '{{name}} · Tú',
  offline: {
    title: 'Las quinielas necesitan conexión',
    message: 'La clasificación y los pronósticos volverán en cuanto te conectes.',
  },
  notUpdating: 'Sin actualizar. Toca para reintentar.',
  notFound: {
    title: 'Quiniela no disponible',
    action: 'Ver mis quinielas',
  },
  guest: {
    title: 'Gánales a tus amigos',
    message:
      'Inicia sesión para pronosticar y ver cómo cambia la clasificación durante el partido.',
    pendingInvite: 'Tu invitación {{code}} te espera',
  },
  list: {
    title: 'Tus quinielas',
    showAll: 'Ver las {{total}} quinielas',
    emptyTitle: 'Juega contra tus amigos',
    emptyMessage:
      'Crea una quiniela y comparte su código, o únete a una. Tus pronósticos abiertos van contigo.',
    create: 'Crear',
    join: 'Usar código',
  },
  scoring: {
    title: 'Cómo se puntúa',
    exact: 'Marcador exacto',
    exactExample: 'Dices 2–1, termina 2–1',
    outcome: 'Resultado correcto',
    outcomeExample: 'Dices 2–1, termina 1–0',
    miss: 'Cualquier otro caso',
    missExample: 'Dices 2–1, termina 1–1',
    regulationTime: 'Solo cuentan los 90 minutos y el tiempo añadido, sin tiempo extra ni penales.',
    lock: 'Los pronósticos cierran al inicio del partido. Solo entonces los ven tus amigos.',
    rescheduling:
      'Un partido aplazado sigue abierto hasta su nuevo inicio. Uno cancelado no cuenta.',
    tieBreak:
      '¿Empate en puntos? Gana quien tenga más marcadores exactos y, luego, quien se unió primero.',
  },
  name: {
    label: 'Nombre de la quiniela',
    placeholder: 'Familia, oficina, amigos…',
    hint: 'De {{min}} a {{max}} caracteres',
    error: 'Usa de {{min}} a {{max}} caracteres.',
  },
  create: {
    title: 'Crear una quiniela',
    visibility: 'Visibilidad',
    private: 'Privada',
    privateDescription: 'Solo entra quien tenga el código de invitación, hasta {{max}} miembros.',
    submit: 'Crear quiniela',
  },
  join: {
    title: 'Unirse a una quiniela',
    invitedTitle: 'Tienes una invitación',
    invitedMessage: 'Pronostica y mira cómo cambia la clasificación en cada partido.',
    hint: 'Escribe los 6 caracteres o pega la invitación completa.',
    required: 'Escribe el código de 6 caracteres.',
    paste: 'Pegar invitación',
    nothingToPaste: 'Copia primero una invitación o su código.',
    submit: 'Unirme a la quiniela',
    signIn: 'Inicia sesión para unirte',
  },
  predictOnce: {
    title: 'Pronostica una sola vez',
    description:
      'Tus pronósticos abiertos se copian a esta quiniela. Los puntos cuentan desde que te unes.',
  },
  invite: {
    code: 'Código de invitación',
    copy: 'Copiar el código de invitación {{code}}',
    copied: 'Código copiado',
    share: 'Invitar',
    message: 'Únete a mi quiniela “{{name}}” en Noventa con el código {{code}}:\n{{link}}',
    readyTitle: 'Tu quiniela está lista',
    readyMessage: 'Envía el código a tus amigos. Aparecerán aquí en cuanto se unan.',
  },
  leaderboard: {
    provisional: 'Si termina ahora',
    confirmed: 'Confirmado',
    exact: 'Exacto',
    outcome: 'Result.',
    points: 'Pts',
    row: '{{rank}}, {{name}}, {{points}}, marcadores exactos: {{exactHits}}, resultados: {{outcomeHits}}',
    rankUp: 'sube {{positions}}',
    rankDown: 'baja {{positions}}',
  },
  image: {
    title: 'Compartir clasificación',
    share: 'Compartir imagen',
  },
  winner: {
    label: 'CAMPEÓN DE LA QUINIELA',
    totals: '{{points}} · Marcadores exactos: {{exactHits}}',
  },
  finalRank: 'Terminaste {{rank}} de {{total, number}}',
  global: {
    title: 'Clasificación global',
    poolName: 'Global',
    tagline: 'Compite con todo el mundo',
    ownRank: 'Vas {{rank}} de {{total, number}}',
    description: 'Los {{size}} mejores, al día tras cada partido',
  },
  member: {
    report: 'Reportar este nombre',
    hiddenPredictions: 'Los pronósticos de otros aficionados solo se ven en quinielas privadas.',
  },
  settings: {
    title: 'Ajustes de la quiniela',
    rename: 'Guardar nombre',
    renamed: 'Nombre actualizado',
    owner: 'Administrador',
    report: 'Reportar el nombre',
  },
  regenerate: {
    action: 'Generar otro código',
    title: '¿Cambiar el código de invitación?',
    message:
      'El código {{code}} y las invitaciones enviadas dejarán de funcionar. Los miembros se quedan.',
    confirm: 'Cambiar código',
  },
  remove: {
    action: 'Quitar a {{name}}',
    title: '¿Quitar a {{name}}?',
    message:
      'Se borrarán sus puntos y pronósticos de esta quiniela, y no podrá volver con el código actual.',
    confirm: 'Quitar miembro',
  },
  leave: {
    action: 'Salir de la quiniela',
    title: '¿Salir de {{name}}?',
    memberMessage: 'Se borrarán tus puntos y pronósticos de esta quiniela. Las demás no cambian.',
    ownerMessage:
      'Se borrarán tus puntos y pronósticos de esta quiniela, y la administrará quien se unió primero.',
    lastMemberMessage:
      'Solo estás tú, así que la quiniela se eliminará con tus puntos y pronósticos.',
    confirm: 'Salir',
    done: 'Saliste de {{name}}',
  },
  delete: {
    action: 'Eliminar quiniela',
    title: '¿Eliminar {{name}}?',
    message:
      'Se borrarán la clasificación y los pronósticos de todos en esta quiniela. No se puede deshacer.',
    confirm: 'Eliminar para todos',
    done: 'Quiniela eliminada',
  },
};
