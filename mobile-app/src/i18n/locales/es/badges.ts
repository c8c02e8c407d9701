import type { Messages } from '../en';

export const badges: Messages['badges'] = {
  title: 'Mis insignias',
  tiers: {
    anchor: 'Ancla',
    buoy: 'Boya',
    harbor_crane: 'Grúa del puerto',
    landmark_hall: 'Gran auditorio',
  },
  currentTier: 'Tu nivel',
  noTier: 'Empezando',
  points: {
    one: '%{count} aviso fiable',
    other: '%{count} avisos fiables',
  },
  remaining: {
    one: 'Falta %{count} para %{tier}',
    other: 'Faltan %{count} para %{tier}',
  },
  highestTier: 'Has llegado al nivel más alto. ¡Gracias!',
  threshold: '%{points} puntos',
  earnedLabel: '%{tier}, conseguida el %{date}',
  lockedLabel: '%{tier}, se consigue con %{points} puntos',
  signedOut: {
    title: 'Los buenos avisos cuentan',
    message: 'Crea una cuenta para ver tus puntos y ganar insignias.',
  },
  offline: 'Sin conexión: puede que tus puntos no estén al día.',
  notUpdated: 'No se han podido actualizar tus puntos.',
  rules: {
    title: 'Cómo ganar puntos',
    report: {
      title: 'Avisa de lo que ves',
      message: 'Todos los tipos de aviso valen lo mismo.',
    },
    confirm: {
      title: '%{confirmCount} personas lo confirman',
      message: 'Antes de que otros marquen que ya no es cierto.',
    },
    point: {
      title: 'Ganas un punto',
      message: 'Uno por aviso. Los puntos no caducan.',
    },
  },
  celebration: {
    title: '¡Nueva insignia!',
    message: 'Otras personas han confirmado %{points} de tus avisos. ¡Gracias por ayudar!',
  },
  weekly: {
    title: 'Quienes más ayudan esta semana',
    footnote: 'Puntos desde el lunes. Solo aparece quien lo activa.',
    you: 'Tú',
    entry: {
      one: 'Puesto %{rank}, %{rider}, %{count} punto',
      other: 'Puesto %{rank}, %{rider}, %{count} puntos',
    },
    emptyTitle: 'Aún no hay nadie',
    emptyMessage: 'La lista empieza de cero cada lunes.',
    optIn: 'Aparecer en la lista semanal',
    optInHint: 'Solo tu emoji y tus puntos',
    optInSignedOut: 'Necesitas una cuenta',
  },
};
