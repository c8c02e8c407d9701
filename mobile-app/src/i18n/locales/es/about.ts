import type { Messages } from '../en';

export const about: Messages['about'] = {
  title: 'Acerca de Gleisfunk',
  version: 'Versión %{version}',
  publisher: 'Responsable',
  contact: 'Contacto',
  linkHint: 'Abre otra app',
  linkFailure: 'Ninguna app de este móvil puede abrir el enlace.',
  disclaimers: {
    ticket: {
      title: 'No es un billete',
      body: 'Solo informa. Viaja siempre con un billete válido.',
    },
    independence: {
      title: 'Independiente y no oficial',
      body: 'Los avisos son de viajeros, no de la autoridad de transporte ni de los operadores.',
    },
    account: {
      title: 'No necesitas cuenta',
      body: 'Tu posición GPS se queda en tu móvil.',
    },
  },
  timetable: {
    title: 'Datos de horarios',
    source: 'Fuente',
    license: 'Licencia',
    dataDate: 'Fecha de los datos',
    modified: 'Modificados',
    modification:
      'Modificados para Gleisfunk: se acortan nombres, se unen paradas y se omiten recorridos poco frecuentes. La fuente no respalda esta app.',
  },
  licenses: {
    title: 'Licencias de software',
    introduction:
      'Gleisfunk se apoya en %{packageCount} paquetes de código abierto. Gracias a quienes los mantienen.',
  },
  privacy: {
    title: 'Privacidad',
    introduction: 'Sin nombre, sin posición GPS y sin publicidad. Esto es lo que guarda Gleisfunk.',
    groups: {
      device: 'Solo en tu móvil',
      server: 'En nuestro servidor',
    },
    topics: {
      location: {
        title: 'Tu posición',
        body: 'El GPS solo se usa cuando lo pides o durante un viaje que hayas iniciado. Un aviso solo lleva una estación o un punto redondeado a unos 100 m.',
        retention: 'Nunca se guarda ni se envía',
      },
      localData: {
        title: 'Viajes y búsquedas',
        body: 'Tu viaje actual y los recientes, las últimas estaciones, las alertas y los ajustes de viaje se quedan aquí. También los avisos sin enviar y una copia de los últimos avisos para los túneles.',
        retention: 'Hasta que elimines tus datos o la app',
      },
      reports: {
        title: 'Avisos y valoraciones',
        body: 'Cualquiera ve el contenido, la hora y el número de votos de un aviso, y tu emoji, que es el mismo en todos tus avisos. El ID aleatorio que lo escribió, valoró o denunció se guarda aparte y no lo ven ni los viajeros ni la moderación.',
        retention: 'Se eliminan %{reportDays} días después de terminar el aviso',
      },
      profile: {
        title: 'Tu ID aleatorio',
        body: 'Aun sin cuenta recibes un ID aleatorio. Guarda tu emoji, idioma, preferencias de alertas y datos, puntos, último acceso y la hora de tus últimos seis avisos para el límite por hora. Desinstalar la app no borra estos datos.',
        retention: 'Hasta que elimines tus datos; los puntos semanales, %{weeklyScoreDays} días',
      },
      account: {
        title: 'Si creas una cuenta',
        body: 'A tu ID aleatorio se añaden tu correo, los hashes de tu contraseña y de un código de acceso, lo que sigues y una dirección push por cada móvil con alertas push. La lista semanal solo muestra tu emoji y tus puntos si te apuntas.',
        retention: 'Hasta que elimines tu cuenta',
      },
      inspections: {
        title: 'Historial de controles',
        body: 'Recuentos de avisos de control confirmados por estación y hora, sin relación con ningún viajero.',
        retention: 'Se guarda %{inspectionWeeks} semanas',
      },
      usage: {
        title: 'Estadísticas de uso',
        body: 'Solo con tu permiso: totales diarios de todos los viajeros, como los viajes iniciados. No incluyen lugar, línea, texto ni ID. Para evitar abusos, el número de envíos de tu ID se guarda aparte dos días.',
        retention: 'Los totales se guardan %{usageMonths} meses',
      },
      moderation: {
        title: 'Registro de moderación',
        body: 'Qué moderador ocultó o mantuvo un aviso o editó un anuncio, y cuándo. No incluye el contenido ni el autor del aviso.',
        retention: 'Se guarda %{moderationLogDays} días',
      },
    },
    providers: {
      title: 'Quién más interviene',
      body: 'El acceso, la base de datos y el servidor funcionan en Google Firebase, que ve tu dirección IP y versiones de software cuando la app se conecta y registra durante 30 días la IP de las llamadas al servidor. El mapa es de Apple en iPhone y de Google en Android; ven qué zona consultas, también la que te rodea si centras el mapa en ti.',
    },
    deletion: {
      title: 'Eliminar tus datos',
      body: 'Puedes eliminar tus datos cuando quieras, con o sin cuenta. Tus avisos se quedan hasta su eliminación habitual, con un emoji neutro y sin relación contigo. Tu ID queda un día más en una lista de bloqueo. El borrado automático puede tardar cerca de un día más de lo indicado.',
      action: 'Ir a Cuenta',
    },
  },
};
