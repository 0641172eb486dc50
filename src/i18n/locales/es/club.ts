import type { Translation } from '../../translation.types';
import type en from '../en/club';
import roster from './clubRoster';
import squad from './clubSquad';
import testFile from './clubTestFile';

export default {
  ...roster,
  ...squad,
  ...testFile,
  athletes_one: '{{count}} atleta',
  athletes_other: '{{count}} atletas',
  search: 'Buscar por nombre',
  nobody: 'Nadie coincide con la búsqueda o el filtro.',
  import: 'Importar',
  eyebrow: 'Tus atletas',
  add: 'Añadir atleta',
  new: 'Nuevo atleta',
  edit: 'Editar atleta',
  alias: 'Nombre o alias',
  aliasHint: 'Aparece en su PDF. Para un menor bastan las iniciales.',
  startTest: 'Empezar el test',
  tests: 'Tests',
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
