import type { Messages } from '../en';

export const search: Messages['search'] = {
  label: 'Buscar estaciones',
  placeholder: 'Estación o línea',
  clear: 'Borrar búsqueda',
  stations: 'Estaciones',
  lines: 'Líneas',
  noResults: {
    title: 'Sin resultados',
    message: 'Revisa cómo lo has escrito o prueba con una parte del nombre.',
  },
  mainStations: 'Estaciones principales',
  recent: {
    title: 'Búsquedas recientes',
    clear: 'Borrar todo',
    remove: 'Quitar %{name} de las búsquedas recientes',
  },
  nearby: {
    title: 'Cerca de ti',
    action: 'Ver estaciones cercanas',
    reason: 'Usa tu ubicación una vez. No sale de tu móvil.',
    refresh: 'Actualizar ubicación',
  },
  location: {
    denied: {
      title: 'Ubicación desactivada',
      message: 'Puedes buscar una estación por su nombre o elegirla en el mapa.',
    },
    unavailable: {
      title: 'No encontramos tu ubicación',
      message: 'Suele pasar bajo tierra. Vuelve a intentarlo o busca la estación por su nombre.',
    },
    outsideNetwork: {
      title: 'No hay estaciones cerca',
      message: 'Parece que estás fuera de la red. Busca la estación por su nombre.',
    },
  },
  meters: '%{distance} m',
  kilometers: '%{distance} km',
};
