import type { Translation } from '../../translation.types';
import type en from '../en/club';

export default {
  eyebrow: 'Tus atletas',
  add: 'Añadir atleta',
  new: 'Nuevo atleta',
  edit: 'Editar atleta',
  alias: 'Nombre o alias',
  aliasHint: 'Aparece en su PDF. Para un menor bastan las iniciales.',
  startTest: 'Empezar el test',
  tests: 'Tests',
  tested_one: '{{count}} test, el {{date}}',
  tested_other: '{{count}} tests, el último el {{date}}',
  untested: 'Aún sin tests',
  firstTest: 'El primer test con buen seguimiento será su referencia.',
  empty: {
    title: 'Aún no hay atletas',
    message: 'Cada atleta tiene sus tests, su referencia y su PDF. Nada de ello afecta a tu entrenamiento.',
  },
  delete: {
    label: 'Eliminar atleta',
    title: '¿Eliminar a {{alias}}?',
    message: 'También se eliminan todos sus tests. No se puede deshacer.',
  },
} satisfies Translation<typeof en>;
