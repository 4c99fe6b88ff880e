import type { PageText } from './PageText';

export const es: PageText = {
  openApp: 'Abrir Noventa',
  contactHeading: 'Quién opera Noventa',
  notFound: {
    title: 'Este enlace no funciona',
    summary: 'Puede que esté cortado. Revisa que el enlace esté completo o pide uno nuevo.',
  },
  signIn: {
    title: 'Solo un toque más',
    summary: 'Abre la app en este teléfono para terminar de iniciar sesión.',
    hint: '¿Estás en otro dispositivo? Escribe en la app el código de 6 dígitos del correo.',
  },
  invite: {
    title: 'Te invitaron a una quiniela',
    summary:
      'Pronostica los marcadores con tus amigos y mira cómo cambia la tabla durante el partido.',
    button: 'Unirme en Noventa',
    hint: '¿Aún no tienes la app? Instala Noventa, abre Quinielas y únete con este código.',
  },
  articles: {
    privacy: {
      title: 'Política de privacidad',
      summary:
        'Noventa guarda solo lo que sus funciones necesitan. No tiene rastreadores ni red de anuncios, y no vendemos tus datos.',
      sections: [
        {
          heading: 'Sin una cuenta',
          items: [
            'Tus ajustes y tu historial de chat se quedan en tu teléfono.',
            'Para contar tus preguntas diarias al asistente, guardamos un hash del identificador de tu dispositivo.',
            'Para limitar abusos, contamos algunas solicitudes con un hash de tu dirección IP, tu correo o el identificador de tu cuenta.',
            'Cuando reportas algo, guardamos el texto reportado.',
            'Cuando pides un correo de acceso, guardamos la dirección con la solicitud.',
          ],
        },
        {
          heading: 'Con una cuenta, también guardamos',
          items: [
            'Tu correo, las fechas de registro y de último acceso, y el identificador de tu cuenta de Google o Apple si usas una. Google también envía tu nombre y tu foto, que la app nunca muestra.',
            'Tu nombre visible, idioma, tema, zona horaria y ajustes de notificaciones.',
            'El token de notificaciones y el sistema operativo de tu teléfono, si permites las notificaciones, y la hora de tu último recordatorio.',
            'Las selecciones y los jugadores que sigues.',
            'Tus quinielas, pronósticos y puntos, y las quinielas de las que te quitaron.',
            'Tus preguntas al asistente, sus respuestas y tu conteo diario de preguntas.',
            'La referencia de tu suscripción en la tienda y la fecha de vencimiento. Nunca vemos tus datos de pago.',
            'Qué reportes enviaste y los que otras personas enviaron sobre tu nombre visible o el nombre de una quiniela.',
          ],
        },
        {
          heading: 'Qué ven otros aficionados',
          paragraphs: [
            'Cualquier persona con cuenta puede ver tu nombre visible, cuándo te uniste y tus puntos de cada partido en la clasificación global. Los miembros de tus quinielas privadas también ven tu pronóstico cuando empieza el partido. Ningún aficionado ve tu correo.',
          ],
        },
        {
          heading: 'Quién trata datos por nosotros',
          items: [
            'Google (Firebase) opera el inicio de sesión, la base de datos y nuestros servidores.',
            'Nuestro proveedor de correo recibe tu dirección para entregar los correos de acceso.',
            'Cuando lo aceptas, nuestro proveedor de modelo de lenguaje recibe tus preguntas, la conversación reciente, tu idioma y zona horaria y, si preguntas por tus quinielas, sus nombres, líderes y puntos. Nunca recibe el correo de tu cuenta.',
            'Si estás entre los cinco primeros de una quiniela o de la clasificación global, ese proveedor también recibe tu nombre visible y tus puntos cuando otro miembro pregunta por ella.',
            'Apple y Google entregan las notificaciones y procesan las compras.',
          ],
          paragraphs: ['Todos los datos se cifran en tránsito. Pueden tratarse fuera de tu país.'],
        },
        {
          heading: 'Cuánto tiempo los guardamos',
          paragraphs: [
            'Los datos de la cuenta se conservan hasta que los eliminas. Las solicitudes de acceso y los contadores se borran automáticamente en pocos días, y los reportes, a los 90 días. Los registros del servidor, que pueden contener direcciones IP e identificadores de cuenta, se conservan 30 días.',
          ],
        },
        {
          heading: 'Tus opciones',
          paragraphs: [
            'En Ajustes puedes cambiar tu nombre, desactivar las notificaciones y eliminar tu cuenta con todos sus datos. En Asistente puedes borrar tu chat. Para obtener una copia de tus datos, o para cualquier otra solicitud o reclamo, escríbenos.',
          ],
        },
      ],
    },
    terms: {
      title: 'Términos de uso',
      summary: 'Al usar Noventa aceptas estos términos.',
      sections: [
        {
          heading: 'Una app no oficial',
          paragraphs: [
            'Noventa no está afiliada a la organización del torneo ni a ninguna federación, selección o jugador, ni cuenta con su respaldo. Los marcadores y las estadísticas pueden llegar tarde o tener errores, y el servicio puede interrumpirse.',
          ],
        },
        {
          heading: 'Las quinielas son por diversión',
          paragraphs: [
            'Noventa no acepta apuestas ni paga premios. Los pronósticos se cierran al inicio del partido y puntúan con el resultado de los 90 minutos. Si un resultado se corrige, los puntos también.',
          ],
        },
        {
          heading: 'Contenido de IA',
          paragraphs: [
            'Las respuestas, los análisis y los marcadores sugeridos se generan automáticamente y pueden ser incorrectos. Son por diversión, no son consejos. El asistente tiene un límite diario de preguntas.',
          ],
        },
        {
          heading: 'Juego limpio',
          paragraphs: [
            'No uses un nombre visible o de quiniela ofensivo, obsceno o engañoso, y no interfieras con el servicio. Puedes reportar un nombre o una respuesta de la IA en la app. Podemos cambiar nombres o cerrar cuentas que incumplan estas reglas.',
          ],
        },
        {
          heading: 'Premium',
          paragraphs: [
            'Premium es una suscripción que vende App Store o Google Play al precio que se muestra antes de comprar. Se renueva automáticamente hasta que la canceles en tu cuenta de la tienda, al menos 24 horas antes de que termine el periodo. La tienda gestiona los reembolsos.',
          ],
        },
        {
          heading: 'Baja y cambios',
          paragraphs: [
            'Puedes eliminar tu cuenta cuando quieras. Publicamos en esta página los cambios a estos términos. Nada de lo anterior limita los derechos que te da la ley del consumidor de tu país.',
          ],
        },
      ],
    },
    'delete-data': {
      title: 'Eliminar tus datos',
      summary: 'Puedes eliminar tu cuenta de Noventa y todos sus datos cuando quieras.',
      sections: [
        {
          heading: 'En la app',
          steps: [
            'Abre Ajustes desde Inicio.',
            'Toca tu nombre para abrir Cuenta.',
            'Toca “Eliminar mis datos” y confirma.',
          ],
          paragraphs: [
            'Tu cuenta se cierra de inmediato y el resto suele borrarse en pocos minutos. No se puede deshacer.',
          ],
        },
        {
          heading: 'Sin la app',
          paragraphs: [
            'Escribe a la dirección de abajo desde el correo de tu cuenta y la eliminaremos por ti.',
          ],
        },
        {
          heading: 'Qué se elimina',
          items: [
            'Tus datos de acceso, perfil, ajustes y token de notificaciones.',
            'Tus favoritos, pronósticos, puntos y participación en quinielas.',
            'Tu historial de chat y tu conteo de preguntas.',
            'Nuestros registros de tu suscripción y tus recordatorios, y los reportes hechos por ti o sobre tu nombre visible.',
          ],
        },
        {
          heading: 'Qué permanece',
          items: [
            'Una quiniela tuya pasa a su miembro más antiguo. Una quiniela vacía se elimina.',
            'La suscripción Premium continúa hasta que la canceles en App Store o Google Play.',
            'Un reporte sobre el nombre de una quiniela caduca a los 90 días.',
            'Los registros del servidor caducan a los 30 días.',
          ],
        },
      ],
    },
  },
};
