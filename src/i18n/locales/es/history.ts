import type { Translation } from '../../translation.types';
import type en from '../en/history';

export default {
  eyebrow: 'Diario de entrenamiento',
  filter: 'Mostrar',
  all: 'Todo',
  tests: 'Tests',
  empty: {
    sessions: {
      title: 'Aún no hay sesiones',
      message: 'Un entrenamiento aparece aquí cuando lo terminas y lo guardas.',
      action: 'Elegir entrenamiento',
    },
    tests: {
      title: 'No hay tests guardados',
      message: 'Tus tests 3×45 aparecen aquí al guardarlos. Los de tus atletas están en el Club.',
      action: 'Ir al test',
    },
    month: 'Nada que mostrar este mes. Toca un día para añadir una sesión.',
    match: {
      title: 'Sin coincidencias',
      message: 'Nada de aquí encaja con este filtro o búsqueda.',
      action: 'Mostrar todo',
    },
  },
  search: 'Buscar',
  searchHint: 'Notas y ejercicios',
  clear: 'Borrar la búsqueda',
  calendar: 'Calendario',
  list: 'Lista',
  week: 'Semana',
  band: { light: 'Ligera', moderate: 'Media', hard: 'Dura', veryHard: 'Muy dura' },
  exercise: { eyebrow: 'Ejercicio', best: 'Mejor marca: {{set}}' },
} satisfies Translation<typeof en>;
