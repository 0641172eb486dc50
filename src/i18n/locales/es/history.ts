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
  },
} satisfies Translation<typeof en>;
