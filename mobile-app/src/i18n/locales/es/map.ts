import type { Messages } from '../en';

export const map: Messages['map'] = {
  locateMe: 'Mi ubicación',
  report: 'Avisar',
  markers: {
    cluster: 'Alrededor de %{name}',
    platform: '%{name}, andén de %{lines}',
  },
  signInRefused: {
    title: 'No se ha podido iniciar sesión',
    message: 'Puedes leer avisos, pero ahora no puedes enviarlos ni confirmarlos.',
  },
  sheet: {
    title: 'Ahora mismo',
    live: 'En vivo',
    pending: 'Envío pendiente',
    expand: 'Ver más avisos',
    collapse: 'Ver más mapa',
    filter: 'Filtrar por tipo',
    removeFilter: 'Quitar filtro',
    allTypes: 'Todos',
    emptyFilterMessage: 'Ahora no hay avisos de este tipo.',
    distanceFrom: 'a %{distance} de %{name}',
  },
  pickLocation: {
    title: '¿Dónde es?',
    pickOnMap: 'Elegir en el mapa',
    pickOnMapDetail: 'Para algo entre estaciones',
    instruction: 'Mueve el mapa',
    rounding: 'Solo se envía un punto redondeado a unos 100 m.',
    outsideNetwork: 'Este punto está fuera de la red.',
    confirm: 'Usar este punto',
  },
  noReportsMessage: '¿Has visto algo? Avisa a los demás.',
};
